import type { Language, LocalDate } from '@domain/fields';
import type { Unseen } from '@domain/schedule/records';
import { formatDate } from '@domain/time/format';
import type { UserRow } from '../accounts/tables';
import type { Mail } from '../mail/mailer';

export interface MailedChange {
  kind: Unseen | 'removed';
  date: LocalDate;
  startTime?: string;
  clientName: string;
}

const TEXTS = {
  en: {
    subject: 'Your schedule has changed',
    hello: 'Hello',
    intro: 'Your schedule for today or tomorrow has changed:',
    kinds: { new: 'New:', changed: 'Changed:', removed: 'Removed:' },
    open: 'Open the app for the details:',
  },
  fr: {
    subject: 'Votre planning a changé',
    hello: 'Bonjour',
    intro: 'Votre planning d’aujourd’hui ou de demain a changé :',
    kinds: { new: 'Nouvelle mission :', changed: 'Mission modifiée :', removed: 'Mission retirée :' },
    open: 'Ouvrez l’application pour en savoir plus :',
  },
} satisfies Record<Language, unknown>;

/** It leaves out addresses and instructions, which may hold door codes. */
export function unseenMail(to: UserRow, changes: MailedChange[], publicUrl: string): Mail {
  const texts = TEXTS[to.locale];
  const lines = changes.map(({ kind, date, startTime, clientName }) => {
    const facts = [clientName, formatDate(date, 'weekdayAndMonth', to.locale), startTime];
    return `- ${texts.kinds[kind]} ${facts.filter(Boolean).join(', ')}`;
  });
  const paragraphs = [
    `${texts.hello} ${to.display_name},`,
    texts.intro,
    lines.join('\n'),
    `${texts.open}\n${publicUrl}/today`,
  ];
  return { to: to.email, subject: texts.subject, text: `${paragraphs.join('\n\n')}\n` };
}
