import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '@domain/work/callFacts';
import type { ServiceCall } from '@domain/work/records';
import { SectionTitle } from '@/components/SectionTitle';
import { ShareReportButton } from '@/features/report/ShareReportButton';
import { makeStyles } from '@/theme/makeStyles';
import { CallOutcome } from './record/CallOutcome';
import { CallSummary } from './record/CallSummary';
import { CommentList } from './record/CommentList';
import { StepList } from './record/StepList';
import { TaskList } from './record/TaskList';

/** The one read-only body of a call, for its employee and for admins. */
export function CallRecord({ call }: { call: ServiceCall }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.record}>
      <CallSummary call={call} />
      <CallOutcome call={call} />
      {!isOpen(call) && <ShareReportButton call={call} />}
      <TaskList tasks={call.tasks} />
      <StepList steps={call.steps} />
      {call.comments.length > 0 && <SectionTitle title={t('calls.comments')} />}
      <CommentList comments={call.comments} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ record: { gap: space.md } }));
