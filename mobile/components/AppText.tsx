import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { textColor, type TextTone } from '@/theme/textColor';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'main',
  center,
  heading,
  style,
  ...text
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...text}
      style={[theme.typography[variant], { color: textColor(theme, tone) }, center && { textAlign: 'center' }, style]}
    />
  );
}
