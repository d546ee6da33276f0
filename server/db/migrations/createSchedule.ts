import type { Migration } from '../migrate';

export const createSchedule: Migration = async () => {};
