import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinutes } from '@domain/time/format';
import { msBetween, wholeMinutes } from '@domain/time/instants';
import { lastStep } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCompanyTime } from '@/features/sync/useCompanyTime';

/** How a finished call's recorded minutes come about. */
export function TimeBreakdown({ call }: { call: ServiceCall }): ReactElement {
  const { t } = useTranslation();
  const { time } = useCompanyTime();
  const [from, to] = [call.steps[0].at, lastStep(call).at];
  const span = wholeMinutes(msBetween(from, to));
  // The difference, so that the three lines add up however each would round.
  const paused = Math.max(0, span - call.computedMinutes);
  return (
    <Card rows>
      <ListRow
        label={t('calls.review.span')}
        detail={`${time(from)} – ${time(to)}`}
        trailing={<AppText>{formatMinutes(span)}</AppText>}
      />
      <ListRow label={t('calls.review.paused')} trailing={<AppText>{formatMinutes(paused)}</AppText>} />
      <ListRow
        strong
        label={t('calls.review.recorded')}
        trailing={<AppText variant="strong">{formatMinutes(call.computedMinutes)}</AppText>}
      />
    </Card>
  );
}
