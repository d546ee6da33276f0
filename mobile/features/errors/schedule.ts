import type { SCHEDULE_CODES } from '@domain/schedule/codes';

type Texts = Record<(typeof SCHEDULE_CODES)[number], string>;

export const en: Texts = {};

export const fr: Texts = {};
