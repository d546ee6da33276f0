import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
  /** A quiet text such as "2 of 4 done", or a text Button. */
  right?: ReactNode;
}

export function SectionTitle({ title, right }: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="strong" heading={2} style={styles.title}>
        {title}
      </AppText>
      {typeof right === 'string' ? (
        <AppText variant="small" tone="quiet">
          {right}
        </AppText>
      ) : (
        right
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xs,
  },
  title: { flexShrink: 1 },
}));
