import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useSinglePress, type PressHandler } from '@/hooks/useSinglePress';
import { makeStyles } from '@/theme/makeStyles';
import { textColor } from '@/theme/textColor';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const labelTones = {
  primary: 'onPrimary',
  outline: 'primary',
  tint: 'onTint',
  danger: 'error',
  text: 'primary',
} as const;

export interface ButtonProps {
  label: string;
  /** Return the promise of any work, and the button stays busy until it ends. */
  onPress: PressHandler;
  /** `tint` is the outline for use on a TintCard. */
  variant?: keyof typeof labelTones;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Counts every press, as a stepper must. */
  repeatable?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    busy,
    disabled,
    repeatable,
    accessibilityLabel,
    style,
    testID,
  } = props;
  const theme = useTheme();
  const styles = useStyles();
  const { press, slow } = useSinglePress(onPress, repeatable);
  const working = busy || slow;
  const tone = disabled ? 'quiet' : labelTones[variant];
  return (
    <Touchable
      onPress={press}
      disabled={disabled || busy}
      aria-busy={working}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.button, styles[variant], disabled && variant !== 'text' && styles.disabled, style]}
    >
      {working ? (
        <ActivityIndicator color={textColor(theme, tone)} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderColor: colors.primary },
  tint: { borderColor: colors.onTint },
  danger: { borderColor: colors.error, backgroundColor: colors.errorGround },
  text: { minHeight: size.target, paddingHorizontal: space.sm },
  disabled: { backgroundColor: colors.divider, borderColor: 'transparent' },
  label: { flexShrink: 1, userSelect: 'none' },
}));
