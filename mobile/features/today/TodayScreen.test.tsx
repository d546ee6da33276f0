import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { openOfflineAccount, renderSignedIn } from '@/features/sync/testing/renderSignedIn';
import { locationProblems } from '@/services/location';
import { TodayScreen } from './TodayScreen';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('Start workday is not offered until the server has said that no day is active', async () => {
  let answer;
  const reads = { '/me/work': () => new Promise((resolve) => (answer = resolve)) };
  renderSignedIn(<TodayScreen />, await openOfflineAccount({ reads }));
  await screen.findByText('Hello, Amina');
  expect(screen.queryByText('Start workday')).toBeNull();
  await act(async () => answer({ workdays: [], recentClients: [] }));
  expect(await screen.findByText('Start workday')).toBeVisible();
});

test('with no signal and nothing ever read, the day starts all the same', async () => {
  renderSignedIn(<TodayScreen />, await openOfflineAccount());
  await press('Start workday');
  expect(await screen.findByText('Started at 09:00')).toBeVisible();
});

test('a paused call blocks End workday, which leads to it', async () => {
  const account = await openOfflineAccount();
  const callId = '00000000-0000-4000-8000-0000000000c1';
  await account.work.startWorkday();
  await account.work.startCall({ callId, clientName: 'Cabinet Morel' });
  await account.work.pauseCall(callId);
  renderSignedIn(<TodayScreen />, account);
  await press('End workday');
  await press('Open the call');
  expect(router.push).toHaveBeenCalledWith(`/call/${callId}`);
  expect(account.work.days()[0].status).toBe('active');
});

test('the location banner opens the phone’s settings, and goes when a fix works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderSignedIn(<TodayScreen />, await openOfflineAccount());
  await act(async () => locationProblems.emit('refused'));
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await act(async () => locationProblems.emit(undefined));
  expect(screen.queryByText('Saved without your location')).toBeNull();
});
