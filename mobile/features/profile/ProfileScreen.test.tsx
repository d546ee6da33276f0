import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openOfflineAccount, renderSignedIn, sampleUser } from '@/features/sync/testing/renderSignedIn';
import { ProfileRuntime } from './ProfileRuntime';
import { ProfileScreen } from './ProfileScreen';

test('preferences change at once with no signal, and sign-out says that they wait', async () => {
  const account = await openOfflineAccount();
  renderSignedIn(<ProfileScreen />, account);
  expect(screen.queryByText('Accounts')).toBeNull();
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  await screen.findByRole('switch', { checked: false });
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Se déconnecter' }));
  await screen.findByText('2 modifications n’ont pas été envoyées');
  expect(account.queue.entries().map(({ op }) => op.payload)).toEqual([
    { userId: account.userId, messageMails: false },
    { userId: account.userId, locale: 'fr' },
  ]);
});

test('the server’s answer updates the session, and a stored one does not', async () => {
  const reads = { '/me': sampleUser('admin') };
  const account = await openOfflineAccount({ reads });
  const first = renderSignedIn(<ProfileRuntime />, account);
  await waitFor(() => expect(first.store.getState().session.user.role).toBe('admin'));
  first.unmount();

  delete reads['/me'];
  const second = renderSignedIn(<ProfileScreen />, account);
  await screen.findByText('Employee');
  expect(second.store.getState().session.user.role).toBe('employee');
});
