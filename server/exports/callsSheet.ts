import { countedMinutes } from '@domain/totals/callTotals';
import { finishStep, isOpen, lastStep } from '@domain/work/callFacts';
import { createDurationCells, dateTimeCell, type Sheet } from './sheet';
import { WORDS } from './words';

export const callsSheet: Sheet = async function* (pages, style) {
  const words = WORDS[style.language];
  const counted = createDurationCells(style);
  yield words.callsColumns;
  for await (const { user, days } of pages) {
    for (const { day } of days) {
      for (const call of day.calls) {
        const finish = finishStep(call) ?? (isOpen(call) ? undefined : lastStep(call));
        yield [
          call.clientName,
          call.address,
          user.displayName,
          day.date,
          dateTimeCell(call.steps[0].at, style),
          dateTimeCell(finish?.at, style),
          isOpen(call) ? undefined : call.computedMinutes,
          ...counted(countedMinutes(call)),
          words.outcomes[call.closeReason ?? call.status],
          call.tasks.filter((task) => task.done).length,
          call.tasks.length,
          call.rating,
          [call.adjustReason, finish?.stated?.reason, call.closeNote].filter(Boolean).join(' | '),
          call.id,
        ];
      }
    }
  }
};
