import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openOfflineAccount, renderSignedIn, sampleUser } from '@/features/sync/testing/renderSignedIn';
import { TeamScreen } from './TeamScreen';

const member = (userId, displayName, status) => ({ userId, displayName, status, warnings: [], recentRejections: 0 });

test('a status filters the team, and a person opens their day', async () => {
  const members = [member('amina', 'Amina Sample', 'not_started'), member('luis', 'Luis Sample', 'active')];
  const account = await openOfflineAccount({ user: sampleUser('admin'), reads: { '/team': { members } } });
  renderSignedIn(<TeamScreen />, account);
  await screen.findByText('Amina Sample');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Active 1' })));
  expect(screen.queryByText('Amina Sample')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText('Luis Sample')));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/team/[userId]', params: { userId: 'luis' } });
});
