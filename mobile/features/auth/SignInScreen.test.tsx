import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Provider } from 'react-redux';
import { leaveAccount } from '@/features/sync/leaveAccount';
import { ApiError } from '@/services/api/api';
import { authRequests } from '@/services/auth/authRequests';
import { store } from '@/store';
import { sessionRefused, userUpdated } from '@/store/session';
import { renderScreen } from '@/testing/renderScreen';
import { router } from '@/testing/routerMock';
import { revokeLeftoverToken } from './leftoverToken';
import { restoreSession } from './restoreSession';
import { signIn } from './signIn';
import { SignInScreen } from './SignInScreen';
import { signOut } from './signOut';

jest.mock('@/services/api/serverUrl', () => ({ serverUrl: 'https://staff.example.com' }));
jest.mock('@/services/auth/authRequests');
jest.mock('@/features/sync/leaveAccount', () => ({ leaveAccount: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const server = jest.mocked(authRequests);
const user = {
  id: 'amina',
  email: 'amina@example.com',
  displayName: 'Amina Diallo',
  role: 'employee',
  active: true,
  locale: 'en',
  createdAt: '2026-11-04T07:00:00.000Z',
  messageMails: true,
};
const heldToken = () => SecureStore.getItemAsync('refreshToken');

async function launch() {
  await restoreSession();
  return renderScreen(
    <Provider store={store}>
      <SignInScreen />
    </Provider>,
  );
}

function askForCode(email) {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send me a code' })));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await SecureStore.deleteItemAsync('refreshToken');
  server.requestCode.mockResolvedValue();
  server.signOut.mockResolvedValue();
  server.verify.mockResolvedValue({ accessToken: 'access', refreshToken: 'refresh', user });
  jest.mocked(leaveAccount).mockResolvedValue(3);
});

test('an unknown address is told so', async () => {
  server.requestCode.mockRejectedValue(new ApiError('no_account', 404));
  await launch();
  await askForCode('nobody@example.com');
  expect(await screen.findByText('No account — contact your manager')).toBeOnTheScreen();
});

test('the code step survives a restart, and a pasted code signs in', async () => {
  const firstRun = await launch();
  await askForCode(' Amina@Example.com ');
  await screen.findByLabelText('Sign-in code');
  firstRun.unmount();

  await launch();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Sign-in code'), 'Code: 123 456'));
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/'));
  expect(server.verify.mock.calls).toEqual([[{ email: user.email, code: '123456' }]]);
  expect(await heldToken()).toBe('refresh');
  expect(await AsyncStorage.getItem('session')).not.toContain('refresh');
});

test('a change to the account is there after a restart', async () => {
  await restoreSession();
  await signIn({ token: 'link' });
  store.dispatch(userUpdated({ ...user, displayName: 'Amina Sow' }));
  await waitFor(async () => expect(await AsyncStorage.getItem('session')).toContain('Amina Sow'));
  await restoreSession();
  expect(store.getState().session.user.displayName).toBe('Amina Sow');
});

test('an offline sign-out holds, says what waits, and reaches the server later', async () => {
  await signIn({ token: 'link' });
  server.signOut.mockRejectedValue(new ApiError('no_connection'));
  await signOut();
  await launch();
  expect(screen.getByText('3 changes are waiting on this phone')).toBeOnTheScreen();

  server.signOut.mockResolvedValue();
  await revokeLeftoverToken();
  expect(server.signOut).toHaveBeenLastCalledWith('refresh');
  expect(await heldToken()).toBeNull();
});

test('a disabled person with changes waiting is sent to their manager', async () => {
  await signIn({ token: 'link' });
  await launch();
  await act(async () => store.dispatch(sessionRefused({ userId: user.id, cause: 'account_disabled' })));
  expect(await screen.findByText(/Ask your manager to enable your account again/)).toBeOnTheScreen();
});
