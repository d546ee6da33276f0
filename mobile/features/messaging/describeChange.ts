import type { Op } from '@domain/ops';
import type { ChangeDescription } from '@/features/changes/changeDescription';
import { i18n } from '@/i18n';

/** Undefined for another area's op. */
export function describeMessagingChange(op: Op): ChangeDescription | undefined {
  if (op.kind === 'message.send') return { title: i18n.t('messaging.message'), text: op.payload.text };
  if (op.kind !== 'message.broadcast') return undefined;
  return { title: i18n.t('messaging.messageTo', { count: op.payload.threadIds.length }), text: op.payload.text };
}
