import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';

/** Chips or pills, on as many lines as they need. */
export function ChipRow({ style, ...view }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.row, style]} />;
}

const useStyles = makeStyles(({ space }) => ({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } }));
