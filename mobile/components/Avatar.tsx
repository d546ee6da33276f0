import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Hidden from screen readers, since the name always stands beside it. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const diameter = large ? 64 : size.avatar;
  return (
    <View aria-hidden style={[styles.disc, { width: diameter, height: diameter }]}>
      <AppText variant={large ? 'display' : 'strong'} tone="onTint" allowFontScaling={false}>
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.tint },
}));
