import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openOfflineAccount, renderSignedIn, sampleUser } from '@/features/sync/testing/renderSignedIn';
import { ESSENTIAL } from '@/services/sync/readCache';
import { AccountScreen } from './AccountScreen';
import { AddressDialog } from './AddressDialog';

const admin = sampleUser('admin');
const luis = {
  ...sampleUser(),
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Luis Sample',
  email: 'luis@example.com',
  lastSyncAt: '2027-01-05T16:30:00.000Z',
};

async function openForm(id) {
  const account = await openOfflineAccount({ user: admin, reads: { '/users': { users: [admin, luis] } } });
  await account.read(`${ESSENTIAL}users`, (api) => api.get('/users'));
  const view = renderSignedIn(<AccountScreen />, account, { params: { id } });
  await screen.findByLabelText('Name');
  return { account, view, payloads: () => account.queue.entries().map(({ op }) => op.payload) };
}
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a known e-mail is refused in the form, whatever its case, and the typing survives leaving', async () => {
  const { account, view, payloads } = await openForm('new');
  type('Name', 'Mai Nguyen');
  type('Work e-mail', ' LUIS@example.com');
  press('Create the account');
  await screen.findByText('An account with this e-mail address already exists');
  expect(payloads()).toEqual([]);

  view.unmount();
  renderSignedIn(<AccountScreen />, account, { params: { id: 'new' } });
  await screen.findByDisplayValue('Mai Nguyen');
  press('Discard them');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
});

test('a correction sends only what was edited', async () => {
  const { payloads } = await openForm(luis.id);
  type('Name', ' Luís  Sample ');
  press('Save');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(payloads()).toEqual([{ userId: luis.id, displayName: 'Luís Sample' }]);
});

test('the only admin can be neither disabled nor demoted', async () => {
  const { payloads } = await openForm(admin.id);
  expect(screen.queryByRole('button', { name: 'Disable the account' })).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: /^Employee/ }));
  press('Save');
  await screen.findByText(/must keep one active administrator/);
  expect(payloads()).toEqual([]);
});

test('disabling offline says that an open day could not be checked, and gives the last sync', async () => {
  const { payloads } = await openForm(luis.id);
  press('Disable the account');
  await screen.findByText('Could not check for an open workday');
  screen.getByText('Last sync: 5 January at 17:30');
  press('Disable');
  await screen.findByRole('button', { name: 'Enable again' });
  expect(payloads()).toEqual([{ userId: luis.id, active: false }]);
});

test.each([
  ['http://127.0.0.1:3000', true],
  ['http://localhost', true],
  ['http://[::1]:3000', true],
  ['https://localhost.example.com', false],
  ['http://192.168.1.20:3000', false],
])('%s is called useless to a phone: %s', async (address, isUseless) => {
  renderSignedIn(<AddressDialog address={address} onClose={() => {}} />, await openOfflineAccount());
  expect(screen.queryByText('A phone cannot use this address') !== null).toBe(isUseless);
});
