import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallComment } from '@domain/work/records';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCompanyTime, useToday } from '@/features/sync/useCompanyTime';
import { useQueueEntries } from '@/features/sync/useQueue';
import { isUnanswered } from '@/services/sync/queueEntry';

export function CommentList({ comments }: { comments: CallComment[] }): ReactElement | null {
  const { t } = useTranslation();
  const { time, date, dateOf } = useCompanyTime();
  const today = useToday();
  const entries = useQueueEntries();
  if (comments.length === 0) return null;

  const unsentIds = new Set(
    entries.filter(isUnanswered).map(({ op }) => (op.kind === 'comment.add' ? op.payload.commentId : undefined)),
  );
  const byline = ({ id, authorName, createdAt, late }: CallComment): string =>
    [
      authorName,
      dateOf(createdAt) === today ? time(createdAt) : `${date(dateOf(createdAt), 'short')} ${time(createdAt)}`,
      late && t('calls.lateComment'),
      unsentIds.has(id) && t('calls.waiting'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Card rows>
      {comments.map((comment) => (
        <ListRow key={comment.id} label={comment.text} detail={byline(comment)} />
      ))}
    </Card>
  );
}
