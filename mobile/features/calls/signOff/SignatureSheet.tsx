import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useAccount } from '@/features/sync/useAccount';
import { makeStyles } from '@/theme/makeStyles';
import { SignatureImage } from '../record/SignatureImage';
import { SignatureField, type SignatureProps } from './SignatureField';

/** Where the pad has no room among the questions: a button that gives it the whole screen. */
export function SignatureSheet({ drawing, error, onChange }: SignatureProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useAccount();
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const isSigned = drawing.strokes.length > 0;
  const close = (): void => setOpen(false);
  return (
    <Field label={t('calls.signOff.signature')} error={error}>
      {isSigned && !isOpen && <SignatureImage name={drawing} load={() => device.renderSignature(drawing)} />}
      <Button
        variant="outline"
        icon="pencil-outline"
        label={t(isSigned ? 'common.edit' : 'calls.signOff.sign')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={t('calls.signOff.signature')}
          onRequestClose={close}
        >
          {/* On Android a modal lies outside the app's own gesture root. */}
          <GestureHandlerRootView
            style={[styles.sheet, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}
          >
            <View style={styles.content}>
              <SignatureField drawing={drawing} onChange={onChange} />
              <Button label={t('common.done')} onPress={close} />
            </View>
          </GestureHandlerRootView>
        </Modal>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, gap: space.md, padding: space.md, paddingTop: space.xs },
}));
