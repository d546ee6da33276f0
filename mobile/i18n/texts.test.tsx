import { i18n } from './index';
import { textsIn } from './resources';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

// `count` is left out: a language may say "a task" where the other says "1 tâche".
const variablesIn = (language) =>
  Object.fromEntries(
    flatten(textsIn(language)).map(([key, text]) => [key, [...new Set(text.match(/{{(?!count}})\w+/g))].sort()]),
  );

test('French and English have the same texts, with the same variables', () => {
  expect(variablesIn('fr')).toEqual(variablesIn('en'));
});

test('zero is singular in French even without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.replaceProperty(globalThis, 'Intl', {});
  const unread = (count) => i18n.t('shell.tabUnread', { lng: 'fr', tab: 'Messages', count });
  const texts = [0, 1, 2].map(unread);
  missing.restore();
  expect(texts).toEqual(['Messages, 0 non lu', 'Messages, 1 non lu', 'Messages, 2 non lus']);
});
