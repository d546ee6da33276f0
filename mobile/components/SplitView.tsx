import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { makeStyles } from '@/theme/makeStyles';

interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a wide window. On a phone, open it as a screen of its own. */
  detail: ReactNode;
  /** Which pane keeps a phone's width while the other takes the rest. */
  narrow?: 'list' | 'detail';
}

export function SplitView({ list, detail, narrow = 'list' }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const split = useIsWide() && !!detail;
  return (
    <View style={styles.panes}>
      <View style={split && narrow === 'list' ? styles.narrow : styles.fill}>{list}</View>
      {split && <View style={[styles.detail, narrow === 'detail' ? styles.narrow : styles.fill]}>{detail}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  narrow: { width: 390 },
  detail: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
