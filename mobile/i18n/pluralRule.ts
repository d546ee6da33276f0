interface PluralRule {
  select: (count: number) => 'one' | 'other';
  resolvedOptions: () => { pluralCategories: string[] };
}

/**
 * Hermes has no `Intl.PluralRules`, and i18next then counts in English for every language ("0 tâches").
 * This rule serves on all platforms, so that a browser shows what a phone does.
 */
export function pluralRule(language: string): PluralRule {
  return {
    select: (count) => ((language === 'fr' ? Math.abs(count) < 2 : Math.abs(count) === 1) ? 'one' : 'other'),
    resolvedOptions: () => ({ pluralCategories: ['one', 'other'] }),
  };
}
