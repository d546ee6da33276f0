import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { weekOf } from '@domain/time/calendar';
import { EmptyState } from '@/components/EmptyState';
import { saved } from '@/features/sync/errorText';
import { ReadFallback } from '@/features/sync/ReadFallback';
import { useAccount } from '@/features/sync/useAccount';
import type { Account } from '@/services/sync/account';
import { useRangeSchedule, type RangeSchedule } from '../useRangeSchedule';
import { EditorForm, type EditorProps } from './EditorForm';
import { blankValues, copiedValues, refusedValues, storedValues, subjectOf, type EditorTarget } from './editorSubject';
import type { EditorValues } from './editorValues';

const draftNameOf = ({ id, copyOf, opId }: EditorTarget): string =>
  `assignment/${opId ?? id ?? (copyOf ? `copy/${copyOf}` : 'new')}`;

function freshValues(target: EditorTarget, week: RangeSchedule, account: Account): EditorValues | undefined {
  if (target.opId) {
    const refused = account.queue.entries().find(({ op }) => op.id === target.opId);
    return refused && refusedValues(refused.op);
  }
  if (!target.id && !target.copyOf) return blankValues(target.date, target.userId);
  const { entry, repeat } = subjectOf(week, target.id ?? target.copyOf);
  return entry && (target.id ? storedValues(entry.assignment, repeat?.span) : copiedValues(entry.assignment));
}

function OpenedEditor({ week, ...props }: EditorProps & { week: RangeSchedule }): ReactElement {
  const { target, Frame, onClose } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const draftName = draftNameOf(target);
  const [start, setStart] = useState(() => {
    const draft = account.drafts.get<EditorValues>(draftName);
    // A cell of the grid names the employee and the date, also for typing kept from before.
    const placed = draft && target.userId ? { ...draft, userId: target.userId, date: target.date } : draft;
    return { values: placed ?? freshValues(target, week, account), isRestored: !!draft, round: 0 };
  });
  const subject = subjectOf(week, start.values?.assignmentId);

  function discard(): void {
    void saved(account.drafts.clear(draftName));
    const { entry, repeat } = subject;
    const values = entry ? storedValues(entry.assignment, repeat?.span) : freshValues(target, week, account);
    setStart({ values, isRestored: false, round: start.round + 1 });
  }

  if (!start.values) {
    return (
      <Frame title={t('schedule.assignment')} onClose={() => onClose()}>
        <EmptyState icon="calendar-clear-outline" text={t('schedule.editor.gone')} />
      </Frame>
    );
  }
  const { values: startValues, isRestored, round } = start;
  return <EditorForm key={round} {...props} {...{ subject, draftName, startValues, isRestored }} onDiscard={discard} />;
}

/** A new assignment can be typed with no signal. Any other needs its week, from the server or from storage. */
export function AssignmentEditor(props: EditorProps): ReactElement {
  const { target, Frame, onClose } = props;
  const { t } = useTranslation();
  const week = useRangeSchedule(weekOf(target.date));
  if (week.schedule || !(target.id ?? target.copyOf ?? target.opId)) {
    return <OpenedEditor key={`${draftNameOf(target)} ${target.userId} ${target.date}`} {...props} week={week} />;
  }
  return (
    <Frame title={t('schedule.assignment')} onClose={() => onClose()}>
      <ReadFallback read={week.read} />
    </Frame>
  );
}
