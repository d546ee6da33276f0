import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { RowText, useRowStyles, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch. Its knob is only drawn, since a real Switch inside would be a second, smaller control. */
export function SwitchRow({ value, onChange, disabled, ...text }: SwitchRowProps): ReactElement {
  const { row } = useRowStyles();
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={row}>
      <RowText {...text} tone={disabled ? 'quiet' : 'main'} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.inset,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.fieldBorder },
  knobOn: { backgroundColor: colors.onPrimary },
}));
