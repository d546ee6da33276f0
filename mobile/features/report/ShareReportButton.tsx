import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodedError } from '@domain/errorCodes';
import { searchKey } from '@domain/text';
import { isOpen, lastStep } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconRow } from '@/components/IconRow';
import { errorText } from '@/features/sync/errorText';
import { useAccount } from '@/features/sync/useAccount';
import { useCompanyTime } from '@/features/sync/useCompanyTime';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useQueueCount } from '@/features/sync/useQueue';
import { shareFile } from '@/services/shareFile';
import { isUnanswered } from '@/services/sync/queueEntry';

/** Only what every file system and mail program accepts. */
const fileNameOf = (...parts: string[]): string =>
  searchKey(parts.join(' '))
    .match(/[a-z\d]+/g)
    ?.join('-') + '.pdf';

/** Nothing for a call that is still open. */
export function ShareReportButton({ call }: { call: ServiceCall }): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { language, dateOf } = useCompanyTime();
  const isOnline = useIsOnline();
  const endingId = lastStep(call).id;
  const isUnsent = useQueueCount((entry) => isUnanswered(entry) && entry.op.id === endingId) > 0;
  const [failure, setFailure] = useState<string>();
  if (isOpen(call)) return null;

  function explain(error: unknown): string {
    if (!(error instanceof CodedError)) return t('report.notShared');
    return error.code === 'call_open' || error.code === 'not_found' ? t('report.notSent') : errorText(error);
  }

  function share(): Promise<void> {
    setFailure(undefined);
    const name = fileNameOf(t('report.fileName'), dateOf(call.steps[0].at), call.clientName);
    return api
      .getBytes(`/calls/${call.id}/report.pdf`, { lang: language })
      .then((bytes) => shareFile({ name, mimeType: 'application/pdf', bytes }))
      .catch((error: unknown) => setFailure(explain(error)));
  }

  const obstacle = isUnsent ? t('report.notSent') : !isOnline && t('report.offline');
  return (
    <>
      <Button
        variant="outline"
        icon="share-outline"
        label={t(call.status === 'validated' ? 'report.share' : 'report.shareUnsigned')}
        disabled={Boolean(obstacle)}
        onPress={share}
      />
      {obstacle ? <IconRow icon="cloud-upload-outline" text={obstacle} /> : failure && <FieldError text={failure} />}
    </>
  );
}
