import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { IconRow } from './IconRow';

export function FieldError({ text, id }: { text: string; id?: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" aria-live="polite" accessible id={id}>
      <IconRow icon="alert-circle-outline" text={text} tone="error" />
    </View>
  );
}
