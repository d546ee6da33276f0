import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallTask } from '@domain/work/fields';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useCompanyTime } from '@/features/sync/useCompanyTime';
import { taskProgress } from '../callStatus';

type OnCheck = (task: CallTask, done: boolean) => unknown;

interface TaskRowProps {
  id: string;
  title: string;
  done: boolean;
  time?: string;
  onCheck?: OnCheck;
}

// Its props are plain values, so that neither a tick nor a fresh read draws the other rows again.
const TaskRow = memo(function TaskRow({ id, title, done, time, onCheck }: TaskRowProps): ReactElement {
  const onChange = onCheck && ((checked: boolean): unknown => onCheck({ id, title, done }, checked));
  return <CheckRow label={title} checked={done} trailing={time} onChange={onChange} />;
});

/** Read-only without `onCheck`. */
export function TaskList({ tasks, onCheck }: { tasks: CallTask[]; onCheck?: OnCheck }): ReactElement | null {
  const { t } = useTranslation();
  const { time } = useCompanyTime();
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('calls.tasks')} right={t('calls.tasksDone', taskProgress(tasks))} />
      <Card rows>
        {tasks.map(({ id, title, done, doneAt }) => (
          <TaskRow key={id} id={id} title={title} done={done} time={doneAt && time(doneAt)} onCheck={onCheck} />
        ))}
      </Card>
    </>
  );
}
