import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';

/** Its children, with a line between each two. */
export function Divided({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.line}>
          {row}
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({ line: { borderTopWidth: 1, borderTopColor: colors.divider } }));
