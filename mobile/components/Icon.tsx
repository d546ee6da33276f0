import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { textColor, type TextTone } from '@/theme/textColor';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** The shape that goes with each status colour, so that colour never stands alone. */
export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Hidden from screen readers: the text or the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'quiet' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={textColor(useTheme(), tone)} aria-hidden />;
}
