import { useEffect } from 'react';

// Stands in for expo-router: a screen is rendered alone, and a test asserts where `router` was asked to go.
export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismissTo: jest.fn(),
  dismissAll: jest.fn(),
  setParams: jest.fn(),
  canGoBack: jest.fn(() => true),
  canDismiss: jest.fn(() => true),
};
export const route = { params: {}, pathname: '/' };
const navigation = { setOptions: jest.fn(), addListener: () => () => {}, isFocused: () => true };

export const useRouter = () => router;
export const useNavigation = () => navigation;
export const useLocalSearchParams = () => route.params;
export const useGlobalSearchParams = () => route.params;
export const usePathname = () => route.pathname;
export const useFocusEffect = (effect) => useEffect(effect, [effect]);
export const Stack = { Screen: () => null };

export function Redirect({ href }) {
  useEffect(() => void router.replace(href), [href]);
  return null;
}
