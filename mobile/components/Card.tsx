import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSinglePress, type PressHandler } from '@/hooks/useSinglePress';
import { makeStyles } from '@/theme/makeStyles';
import { AppText } from './AppText';
import { Divided } from './Divided';
import { selectedButton } from './selectedButton';
import { Touchable } from './Touchable';

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** Top right, beside the title: a StatusPill. */
  aside?: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: PressHandler;
  selected?: boolean;
  /** Draws a line between its children, for rows. */
  rows?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card(props: CardProps): ReactElement {
  const { children, title, aside, onPress, selected, rows, accessibilityLabel, style, testID } = props;
  const styles = useStyles();
  const { press } = useSinglePress(() => onPress?.());
  const frame = { testID, style: [styles.card, rows && styles.rows, selected && styles.selected, style] };
  const content = (
    <>
      {title ? (
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {aside}
        </View>
      ) : null}
      {rows ? <Divided>{children}</Divided> : children}
    </>
  );
  if (!onPress) return <View {...frame}>{content}</View>;
  return (
    <Touchable {...frame} onPress={press} aria-label={accessibilityLabel} {...selectedButton(selected)}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  card: {
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    gap: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  rows: { paddingVertical: space.xs, gap: 0 },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { flexShrink: 1 },
}));
