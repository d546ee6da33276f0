import type { Migration } from '../migrate';

export const createSignIn: Migration = async () => {};
