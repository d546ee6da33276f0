import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { darkTheme, lightTheme } from './theme';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useAppSelector((state) => state.preferences.theme);
  const system = useColorScheme();
  const scheme = preference === 'system' ? system : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
