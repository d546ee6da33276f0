import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from '@/theme/useTheme';

/** Colours what shows behind the screens during a transition or a rotation. */
export function NavigationTheme({ children }: PropsWithChildren): ReactElement {
  const { colors, dark } = useTheme();
  const { primary, page, card, text, divider, badge } = colors;

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeProvider
      value={{
        ...DefaultTheme,
        dark,
        colors: { primary, background: page, card, text, border: divider, notification: badge },
      }}
    >
      {children}
    </ThemeProvider>
  );
}
