import { isAccountOp } from '@domain/accounts/ops';
import type { Op } from '@domain/ops';
import { isWorkOp } from '@domain/work/ops';
import { describeMessagingChange } from '@/features/messaging/describeChange';
import { describeScheduleChange } from '@/features/schedule/describeChange';
import { i18n } from '@/i18n';
import type { ChangeDescription } from './changeDescription';
import { describeAccountChange } from './describeAccountChange';
import { describeWorkChange } from './describeWorkChange';

/**
 * An op that `parseOp` accepts, in the app's language. The words suit its author and an admin alike;
 * the remedy is for its author only.
 */
export function describeChange(op: Op): ChangeDescription {
  if (isWorkOp(op)) return describeWorkChange(op);
  if (isAccountOp(op)) return describeAccountChange(op);
  return describeScheduleChange(op) ?? describeMessagingChange(op) ?? { title: i18n.t('changes.ops.other') };
}
