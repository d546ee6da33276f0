import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import type { TextTone } from '@/theme/textColor';
import { AppText } from './AppText';

export interface RowTextProps {
  label: string;
  detail?: string;
  /** At the right, or under the label when there is no room: a quiet text, or a piece such as a StatusPill. */
  trailing?: ReactNode;
}

/** The words of a CheckRow, RadioRow, SwitchRow, ListRow or timeline entry. */
export function RowText({
  label,
  detail,
  trailing,
  tone,
  strong,
}: RowTextProps & { tone?: TextTone; strong?: boolean }): ReactElement {
  const styles = useRowStyles();
  return (
    <View style={styles.texts}>
      <View style={styles.line}>
        <AppText variant={strong ? 'strong' : 'body'} tone={tone} style={styles.label}>
          {label}
        </AppText>
        {typeof trailing === 'string' ? (
          <AppText variant="small" tone="quiet" style={styles.trailing}>
            {trailing}
          </AppText>
        ) : (
          trailing
        )}
      </View>
      {detail ? (
        <AppText variant="small" tone="quiet">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

export const useRowStyles = makeStyles(({ size, space }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  trailing: { flexShrink: 1 },
}));
