import type { ACCOUNT_CODES } from '@domain/accounts/codes';

type Texts = Record<(typeof ACCOUNT_CODES)[number], string>;

export const en: Texts = {
  no_account: 'No account — contact your manager',
  account_disabled: 'Your account is disabled. Contact your manager.',
  code_invalid: 'This code or link is wrong, used or expired. Check it, or ask for a new one.',
  mail_failed: 'The e-mail could not be sent. Try again, or tell your manager.',
  setup_done: 'This link is no longer valid. Sign in, or use the link that the server printed last.',
  email_invalid: 'Enter an e-mail address such as name@company.com',
  email_taken: 'An account with this e-mail address already exists',
  name_required: 'Enter the name',
  name_too_long: 'A name can have up to 80 characters',
  last_admin: 'The company must keep one active administrator. Appoint another one first.',
};

export const fr: Texts = {
  no_account: 'Aucun compte — contactez votre responsable',
  account_disabled: 'Votre compte est désactivé. Contactez votre responsable.',
  code_invalid: 'Ce code ou ce lien est erroné, déjà utilisé ou expiré. Vérifiez-le ou demandez-en un nouveau.',
  mail_failed: 'L’e-mail n’a pas pu être envoyé. Réessayez ou prévenez votre responsable.',
  setup_done: 'Ce lien n’est plus valable. Connectez-vous, ou utilisez le dernier lien affiché par le serveur.',
  email_invalid: 'Saisissez une adresse e-mail comme nom@entreprise.fr',
  email_taken: 'Un compte existe déjà avec cette adresse e-mail',
  name_required: 'Saisissez le nom',
  name_too_long: 'Un nom est limité à 80 caractères',
  last_admin: 'L’entreprise doit garder un administrateur actif. Nommez-en d’abord un autre.',
};
