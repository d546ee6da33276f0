import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';

interface TintCardProps extends ViewProps {
  /** Its first child at the left and its last at the right, wrapping when they do not fit. */
  row?: boolean;
}

/** The card that holds a screen's key figure. Text on it takes the tone `onTint`, buttons the variant `tint`. */
export function TintCard({ row, style, ...view }: TintCardProps): ReactElement {
  const styles = useStyles();
  return <View {...view} style={[styles.card, row && styles.row, style]} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    padding: space.lg,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
}));
