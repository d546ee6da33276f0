import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguage } from './languages';
import { pluralRule } from './pluralRule';
import { textsIn, type Texts } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: textsIn('en') }, fr: { translation: textsIn('fr') } },
  initAsync: false,
  // React escapes. What users type must also never be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.pluralResolver.getRule = pluralRule;
