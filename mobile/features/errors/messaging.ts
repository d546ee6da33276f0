import type { MESSAGING_CODES } from '@domain/messaging/codes';

type Texts = Record<(typeof MESSAGING_CODES)[number], string>;

export const en: Texts = {};

export const fr: Texts = {};
