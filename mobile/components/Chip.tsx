import type { ReactElement } from 'react';
import { makeStyles } from '@/theme/makeStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** Makes it a checkbox, or a radio with `role`. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, selected, role, icon, disabled, accessibilityLabel }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: size.target / 2,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
