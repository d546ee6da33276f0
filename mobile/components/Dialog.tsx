import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/makeStyles';
import type { Tone } from '@/theme/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stacked in this order. The first is primary and the others outlined, unless they say otherwise. */
  actions?: ButtonProps[];
  /** Called by Android's Back, by Escape and by a tap outside. */
  onClose: () => void;
  /** False where a stray tap outside would lose typing. */
  closeOnBackdrop?: boolean;
  children?: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement | null {
  const {
    visible,
    title,
    message,
    icon,
    tone = 'info',
    actions = [],
    onClose,
    closeOnBackdrop = true,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => closeOnBackdrop}
            onResponderRelease={onClose}
          />
          <View style={styles.dialog} onAccessibilityEscape={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {icon && <IconDisc icon={icon} tone={tone} />}
              <AppText variant="title" heading={2} center>
                {title}
              </AppText>
              {message ? (
                <AppText tone="second" center>
                  {message}
                </AppText>
              ) : null}
              {children}
              <View style={styles.actions}>
                {actions.map((action, index) => (
                  <Button key={action.label} variant={index === 0 ? 'primary' : 'outline'} {...action} />
                ))}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    borderRadius: radius.header,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.lg, gap: space.md },
  actions: { gap: space.sm, marginTop: space.xs },
}));
