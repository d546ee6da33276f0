import type { Migration } from '../migrate';

export const createMessaging: Migration = async () => {};
