import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';

interface ProgressBarProps {
  done: number;
  total: number;
  /** What a screen reader says, such as "2 of 4 tasks". */
  label: string;
}

export function ProgressBar({ done, total, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 6, marginTop: 2, borderRadius: radius.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.success },
}));
