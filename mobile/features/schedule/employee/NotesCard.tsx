import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { IconRow } from '@/components/IconRow';
import { TintCard } from '@/components/TintCard';

export function NotesCard({ notes }: { notes: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <TintCard>
      <IconRow icon="key-outline" tone="onTint" text={t('schedule.notes')} />
      <AppText tone="onTint" selectable>
        {notes}
      </AppText>
    </TintCard>
  );
}
