import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from '@/theme/useTheme';

/** Between the caret and the footer: the rest of the field, and two lines of its error. */
const ROOM_UNDER_CARET = 72;
const GROW = { flexGrow: 1 };

interface ScrollBodyProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  footerHeight: number;
  onRefresh?: () => Promise<unknown>;
}

/** A Screen's scrolling body, which keeps the focused field in sight above the keyboard and the footer. */
export function ScrollBody({ children, style, footerHeight, onRefresh }: ScrollBodyProps): ReactElement {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + ROOM_UNDER_CARET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GROW}
      // Lets a desk's keyboard scroll a page that has no control in it.
      tabIndex={0}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
          />
        )
      }
    >
      <View style={[GROW, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
