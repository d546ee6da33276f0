import nodemailer from 'nodemailer';
import { SECOND_MS } from '@domain/time/instants';
import type { Mailer } from './mailer';

/** Shorter than the app's own time-out, so that it can say that mail is what failed. */
const STEP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text, headers });
    },
  };
}
