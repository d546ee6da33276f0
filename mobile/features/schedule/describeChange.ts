import { router } from 'expo-router';
import type { LocalDate } from '@domain/fields';
import type { Op } from '@domain/ops';
import { isScheduleOp } from '@domain/schedule/ops';
import { formatDate } from '@domain/time/format';
import type { ChangeDescription } from '@/features/changes/changeDescription';
import { i18n } from '@/i18n';
import { jobText } from './words';

const shortDate = (date: LocalDate): string => formatDate(date, 'short', i18n.language === 'fr' ? 'fr' : 'en');

/** Undefined for another area's op. */
export function describeScheduleChange(op: Op): ChangeDescription | undefined {
  if (!isScheduleOp(op)) return undefined;
  const reopen = (date: LocalDate): ChangeDescription['remedy'] => ({
    label: i18n.t('schedule.change.again'),
    onPress: () => router.push(`/assignment/edit?date=${date}&opId=${op.id}`),
  });
  switch (op.kind) {
    case 'assignment.save': {
      const { clientName: client, date } = op.payload;
      const title = i18n.t('schedule.change.save', { client, date: shortDate(date) });
      return { title, text: jobText(op.payload), remedy: reopen(date) };
    }
    case 'repeat.save': {
      const { clientName: client, from } = op.payload;
      const title = i18n.t('schedule.change.repeat', { client, date: shortDate(from) });
      return { title, text: jobText(op.payload), remedy: reopen(from) };
    }
    case 'assignment.delete':
      return { title: i18n.t('schedule.change.delete') };
    case 'repeat.end':
      return { title: i18n.t('schedule.change.end', { date: shortDate(op.payload.from) }) };
    case 'assignment.move':
      return { title: i18n.t('schedule.cover.moveTitle', { count: op.payload.assignments.length }) };
    case 'assignment.cancel':
      return { title: i18n.t('schedule.cover.cancelTitle', { count: op.payload.assignments.length }) };
    case 'assignment.seen':
      return { title: i18n.t('schedule.change.seen') };
  }
}
