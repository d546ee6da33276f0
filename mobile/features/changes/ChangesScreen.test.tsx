import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openOfflineAccount, renderSignedIn } from '@/features/sync/testing/renderSignedIn';
import { ChangesScreen } from './ChangesScreen';

test('refusals come first, with their reason, text and client, until dismissed', async () => {
  const account = await openOfflineAccount();
  const callId = crypto.randomUUID();
  await account.work.startWorkday();
  await account.work.startCall({ callId, clientName: 'Cabinet Morel' });
  await account.work.addComment(callId, crypto.randomUUID(), 'The key is missing');
  const verdicts = {
    'workday.start': { status: 'conflict', code: 'day_joined' },
    'comment.add': { status: 'rejected', code: 'record_full' },
  };
  await account.queue.update((entry) => {
    const verdict = verdicts[entry.op.kind];
    return verdict && { ...entry, answer: { verdict, mark: 1 } };
  });
  renderSignedIn(<ChangesScreen />, account);

  const [rejected, conflict, waiting] = (await screen.findAllByTestId('change')).map(within);
  rejected.getByText('The key is missing');
  rejected.getByText('Wed 6 Jan, 09:00 · Cabinet Morel');
  rejected.getByText(/This record is full/);
  conflict.getByText(/Your work was added to it/);
  waiting.getByText('Service call started');
  expect(waiting.queryByRole('button')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss: Comment' }));
  await waitFor(() => expect(screen.queryByText('Not accepted')).toBeNull());
  fireEvent.press(screen.getByRole('button', { name: 'Send now' }));
  await screen.findByText(/Your changes are safe here/);
});
