import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

/** The large round icon above a dialog's or an empty screen's title. */
export function IconDisc({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} size={32} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
