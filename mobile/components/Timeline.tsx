import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { textColor, type TextTone } from '@/theme/textColor';
import { useTheme } from '@/theme/useTheme';
import { RowText } from './RowText';

export interface TimelineEntry {
  id: string;
  title: string;
  time: string;
  detail?: string;
  /** The dot's colour. */
  tone?: TextTone;
  /** Under the detail, such as an IconRow saying that it waits to be sent. */
  extra?: ReactNode;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View role="list">
      {entries.map(({ id, title, time, detail, tone = 'primary', extra }, index) => {
        const continues = index < entries.length - 1;
        return (
          <View key={id} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: textColor(theme, tone) }]} />
              {continues && <View style={styles.line} />}
            </View>
            <View style={[styles.body, continues && styles.spaced]}>
              <View style={styles.words}>
                <RowText strong label={title} detail={detail} trailing={time} />
              </View>
              {extra}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: 6 },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  line: { flex: 1, width: 2, marginTop: space.xs, backgroundColor: colors.divider },
  body: { flex: 1, gap: 2 },
  words: { flexDirection: 'row' },
  spaced: { paddingBottom: space.md },
}));
