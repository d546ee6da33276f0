import { CODE_LIFE_MINUTES } from '@domain/accounts/signIn';
import type { Language } from '@domain/fields';
import type { Mail } from './mailer';

interface SignInDetails {
  to: string;
  name: string;
  code: string;
  link: string;
}

const TEXTS: Record<Language, (details: SignInDetails) => { subject: string; paragraphs: string[] }> = {
  en: ({ name, code, link }) => ({
    subject: `${code} is your Field Service Staff code`,
    paragraphs: [
      `Hello ${name},`,
      `Your sign-in code: ${code}`,
      `Or sign in with this link:\n${link}`,
      `The code and the link work once, for ${CODE_LIFE_MINUTES} minutes. Do not give them to anybody.`,
      'If you did not ask to sign in, ignore this e-mail.',
    ],
  }),
  fr: ({ name, code, link }) => ({
    subject: `${code} est votre code Field Service Staff`,
    paragraphs: [
      `Bonjour ${name},`,
      `Votre code de connexion : ${code}`,
      `Ou connectez-vous avec ce lien :\n${link}`,
      `Le code et le lien ne servent qu’une fois, pendant ${CODE_LIFE_MINUTES} minutes. Ne les communiquez à personne.`,
      'Si vous n’avez pas demandé à vous connecter, ignorez cet e-mail.',
    ],
  }),
};

export function signInMail(language: Language, details: SignInDetails): Mail {
  const { subject, paragraphs } = TEXTS[language](details);
  return { to: details.to, subject, text: `${paragraphs.join('\n\n')}\n` };
}
