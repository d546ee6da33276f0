import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';

export const RATINGS = [1, 2, 3, 4, 5];
const ROW = { flexDirection: 'row', gap: 2 } as const;

export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('calls.stars', { count: rating })} style={ROW}>
      {RATINGS.map((star) => (
        <Icon key={star} name={star <= rating ? 'star' : 'star-outline'} tone="warning" />
      ))}
    </View>
  );
}
