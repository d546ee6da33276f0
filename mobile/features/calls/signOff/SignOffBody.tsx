import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { ServiceCall } from '@domain/work/records';
import { TextField } from '@/components/TextField';
import type { Size } from '@/services/signature/drawing';
import { makeStyles } from '@/theme/makeStyles';
import { padPlace } from './padPlace';
import { RatingInput } from './RatingInput';
import { SignatureField } from './SignatureField';
import { SignatureSheet } from './SignatureSheet';
import { SignedSummary } from './SignedSummary';
import type { SignOffField, SignOffForm } from './useSignOff';

/** The footer, which rides on the keyboard, and the rest of the feedback box. */
const ROOM_UNDER_CARET = 140;

export interface SignOffBodyHandle {
  reveal(field: SignOffField): void;
}

interface SignOffBodyProps {
  call: ServiceCall;
  form: SignOffForm;
  ref: Ref<SignOffBodyHandle>;
}

/** The questions scroll. The pad never lies in the scroll view, which would take a stroke for a swipe. */
export function SignOffBody({ call, form, ref }: SignOffBodyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { values, errors, change } = form;
  const [room, setRoom] = useState<Size>();
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const ratingTop = useRef(0);
  const place = room && padPlace(room);

  useImperativeHandle(ref, () => ({
    reveal(field) {
      // After the error has taken its place.
      requestAnimationFrame(() => {
        if (field === 'rating') scroll.current?.scrollTo({ y: ratingTop.current });
        else scroll.current?.scrollToEnd();
      });
    },
  }));

  const signature = {
    drawing: values.drawing,
    error: errors.drawing,
    onChange: (drawing: typeof values.drawing) => change({ drawing }),
  };
  return (
    <View
      style={[styles.fill, place === 'beside' && styles.beside]}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <KeyboardAwareScrollView
        ref={scroll}
        style={styles.fill}
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.questions}>
          <SignedSummary call={call} />
          <View onLayout={(event) => (ratingTop.current = event.nativeEvent.layout.y)}>
            <RatingInput rating={values.rating} error={errors.rating} onChange={(rating) => change({ rating })} />
          </View>
          <TextField
            label={t('calls.signOff.feedback')}
            multiline
            style={styles.feedback}
            value={values.feedback}
            error={errors.feedback}
            onChangeText={(feedback) => change({ feedback })}
          />
          {place === 'sheet' && <SignatureSheet {...signature} />}
        </View>
      </KeyboardAwareScrollView>
      {(place === 'below' || place === 'beside') && (
        <View style={[styles.pad, place === 'below' ? styles.padBelow : styles.fill]}>
          <SignatureField {...signature} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  questions: { padding: space.lg, paddingBottom: space.sm, gap: space.md },
  feedback: { minHeight: 68 },
  pad: { paddingHorizontal: space.lg, paddingBottom: space.md },
  padBelow: { height: '42%' },
}));
