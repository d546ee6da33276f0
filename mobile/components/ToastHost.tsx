import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, toneIcons } from './Icon';
import type { ToastContent } from './showToast';
import { Touchable } from './Touchable';

/** Above the tab bar and a footer, so that a toast never hides the next action. */
const CLEARANCE = 148;

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const config: ToastConfig = {
  notice: ({ props, isVisible }) => (isVisible ? <Notice {...(props as ToastContent)} /> : null),
  success: () => null,
};

/** Mounted once, above every screen. `showToast` fills it. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={insets.bottom + CLEARANCE} />;
}

function Notice({ text, title, tone = 'info', onPress }: ToastContent): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  useAnnouncement(text);

  function press(): void {
    Toast.hide();
    onPress?.();
  }

  return (
    <View role="alert" aria-live="polite" style={[styles.toast, { borderLeftColor: tones[tone].text }]}>
      <Touchable onPress={press} style={styles.content}>
        <Icon name={toneIcons[tone]} size={24} tone={tone} />
        <View style={styles.texts}>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="small" numberOfLines={4}>
            {text}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" />}
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, radius, shadow, size, space }) => ({
  toast: {
    width: '92%',
    maxWidth: size.dialog,
    borderRadius: radius.control,
    borderLeftWidth: 5,
    backgroundColor: dark ? colors.inset : colors.card,
    boxShadow: shadow.raised,
  },
  content: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1 },
}));
