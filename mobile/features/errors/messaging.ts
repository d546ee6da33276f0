import type { MESSAGING_CODES } from '@domain/messaging/codes';

type Texts = Record<(typeof MESSAGING_CODES)[number], string>;

export const en: Texts = {
  message_blank: 'Write a message first',
  message_too_long: 'A message can have up to 2,000 characters',
  thread_closed: 'This person is no longer an active employee, and cannot receive messages.',
  recipients_required: 'Choose at least one person',
  recipients_too_many: 'A message can go to up to 1,000 people at a time',
  recipients_skipped: 'The message was sent, except to people who are no longer active employees.',
};

export const fr: Texts = {
  message_blank: 'Écrivez d’abord un message',
  message_too_long: 'Un message est limité à 2 000 caractères',
  thread_closed: 'Cette personne n’a plus de compte employé actif et ne peut pas recevoir de messages.',
  recipients_required: 'Choisissez au moins une personne',
  recipients_too_many: 'Un message peut être envoyé à 1 000 personnes à la fois au maximum',
  recipients_skipped: 'Le message a été envoyé, sauf aux personnes qui n’ont plus de compte employé actif.',
};
