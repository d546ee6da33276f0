import type { schedulePayloads } from '@domain/schedule/ops';
import type { OpHandlers } from '../sync/opHandler';

export const scheduleOpHandlers: OpHandlers<keyof typeof schedulePayloads> = {};
