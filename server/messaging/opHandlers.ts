import type { messagingPayloads } from '@domain/messaging/ops';
import type { OpHandlers } from '../sync/opHandler';

export const messagingOpHandlers: OpHandlers<keyof typeof messagingPayloads> = {};
