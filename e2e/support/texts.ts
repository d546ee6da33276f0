import { createInstance } from 'i18next';
import { createRequire } from 'node:module';
import type { Language } from '@domain/fields';
import type * as resources from '@/i18n/resources';

// Node takes the app's files for CommonJS, and cannot see their named exports in an import.
const { textsIn } = createRequire(import.meta.url)('../../mobile/i18n/resources.ts') as typeof resources;

export type Translate = (key: string, values?: Record<string, unknown>) => string;

/** The app's own texts. A key that the app lacks is an error, not a locator that finds nothing. */
export function translator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: textsIn(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const lookUp = i18n.t as Translate;
  return (key, values) => {
    const text = lookUp(key, values);
    if (text === key) throw new Error(`The app has no text "${key}" in ${language}.`);
    return text;
  };
}
