import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { haptics } from '@/services/haptics';
import { makeStyles } from '@/theme/makeStyles';
import { RATINGS } from '../record/Stars';

interface RatingInputProps {
  /** 0 until chosen. */
  rating: number;
  error?: string;
  onChange(rating: number): void;
}

export function RatingInput({ rating, error, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('calls.signOff.rating')} error={error}>
      <View role="radiogroup" aria-label={t('calls.signOff.rating')} style={styles.row}>
        {RATINGS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === rating}
            aria-label={t('calls.stars', { count: star })}
            style={styles.star}
            onPress={() => {
              haptics.select();
              onChange(star);
            }}
          >
            <Icon name={star <= rating ? 'star' : 'star-outline'} size={42} tone="warning" />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ size }) => ({
  row: { flexDirection: 'row', maxWidth: size.dialog },
  star: { flex: 1, minHeight: size.control, alignItems: 'center', justifyContent: 'center' },
}));
