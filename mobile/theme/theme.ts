import { darkColors, lightColors, type Colors } from './colors';
import { fonts, typography } from './typography';

/** What a status means. Each has a text colour and the ground that it is readable on. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

const metrics = {
  fonts,
  typography,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { control: 10, card: 12, header: 20, pill: 999 },
  size: { target: 48, control: 52, avatar: 44, tabBar: 60, content: 720, wideContent: 1400, dialog: 420 },
  shadow: { card: '0 1px 4px rgba(0, 0, 0, 0.14)', raised: '0 4px 16px rgba(0, 0, 0, 0.24)' },
} as const;

export type Theme = typeof metrics & {
  dark: boolean;
  colors: Colors;
  tones: Record<Tone, { text: string; ground: string }>;
};

function createTheme(colors: Colors, dark: boolean): Theme {
  const tones = {
    neutral: { text: colors.textQuiet, ground: colors.inset },
    info: { text: colors.onTint, ground: colors.tint },
    success: { text: colors.success, ground: colors.successGround },
    warning: { text: colors.warning, ground: colors.warningGround },
    error: { text: colors.error, ground: colors.errorGround },
  };
  return { ...metrics, dark, colors, tones };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
