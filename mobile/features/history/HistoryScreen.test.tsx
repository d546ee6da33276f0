import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openOfflineAccount, renderSignedIn } from '@/features/sync/testing/renderSignedIn';
import { HistoryScreen } from './HistoryScreen';

test('with nothing ever loaded, the day that waits on the phone shows and opens', async () => {
  const account = await openOfflineAccount();
  await account.work.startWorkday();
  renderSignedIn(<HistoryScreen />, account);
  expect(await screen.findByText('Started 09:00')).toBeVisible();
  expect(screen.getByText(/Only the days on this phone/)).toBeVisible();
  await act(async () => fireEvent.press(screen.getByText('Wednesday 6 January')));
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/history/[date]',
    params: { date: '2027-01-06', period: 'week' },
  });
});
