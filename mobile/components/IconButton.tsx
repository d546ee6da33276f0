import type { ReactElement } from 'react';
import { useSinglePress, type PressHandler } from '@/hooks/useSinglePress';
import { makeStyles } from '@/theme/makeStyles';
import type { TextTone } from '@/theme/textColor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  tone?: TextTone;
  filled?: boolean;
  disabled?: boolean;
  repeatable?: boolean;
  testID?: string;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, tone = 'primary', filled, disabled, repeatable, testID } = props;
  const styles = useStyles();
  const { press } = useSinglePress(onPress, repeatable);
  return (
    <Touchable
      aria-label={label}
      onPress={press}
      disabled={disabled}
      testID={testID}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={filled ? 'onPrimary' : tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  filled: { width: size.control, height: size.control, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
}));
