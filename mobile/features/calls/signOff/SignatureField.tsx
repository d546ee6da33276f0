import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { BLANK_DRAWING, MAX_POINTS } from '@/services/signature/drawing';
import type { Drawing } from '@/services/sync/device';
import { strokePointCount } from '@/services/sync/workActions';
import { makeStyles } from '@/theme/makeStyles';
import { SignaturePad } from './SignaturePad';

export interface SignatureProps {
  drawing: Drawing;
  error?: string;
  onChange(drawing: Drawing): void;
}

/** The pad under its label and Clear. The error takes the label's place, so that the pad does not move under a finger. */
export function SignatureField({ drawing, error, onChange }: SignatureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = strokePointCount(drawing) >= MAX_POINTS ? t('calls.signOff.padFull') : error;
  return (
    <View style={styles.fill}>
      <View style={styles.head}>
        <View style={styles.fill}>
          {problem ? <FieldError text={problem} /> : <AppText variant="label">{t('calls.signOff.signature')}</AppText>}
        </View>
        <Button
          variant="text"
          label={t('common.clear')}
          disabled={drawing.strokes.length === 0}
          onPress={() => onChange(BLANK_DRAWING)}
        />
      </View>
      <SignaturePad drawing={drawing} isInvalid={error !== undefined} onChange={onChange} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
