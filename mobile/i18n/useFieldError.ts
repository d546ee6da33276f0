import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

/** A schema's message is a code, whose text is `errors.<code>`. No code gives no text. */
export function useFieldError(code: string | undefined): string | undefined {
  const { t } = useTranslation();
  if (code === undefined) return undefined;
  return t([`errors.${code}` as ParseKeys, 'common.invalidValue']);
}
