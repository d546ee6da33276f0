import type { Translation } from '@/i18n/translation';

export const en = {};

export const fr: Translation<typeof en> = {};
