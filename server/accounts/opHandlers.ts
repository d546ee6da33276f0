import type { accountPayloads } from '@domain/accounts/ops';
import type { OpHandlers } from '../sync/opHandler';

export const accountOpHandlers: OpHandlers<keyof typeof accountPayloads> = {};
