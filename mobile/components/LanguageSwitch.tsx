import { LANGUAGES, type Language } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languageNames } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppDispatch } from '@/store/hooks';
import { setLanguage } from '@/store/preferences';
import { FilterPills } from './FilterPills';

const options = LANGUAGES.map((value) => ({ value, label: languageNames[value] }));

/** Changes and saves this device's language, then tells `onChange`. */
export function LanguageSwitch({ onChange }: { onChange?: (language: Language) => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const current = useLanguage();

  function choose(language: Language): void {
    dispatch(setLanguage(language));
    onChange?.(language);
  }

  return <FilterPills label={t('common.language')} options={options} value={current} onChange={choose} />;
}
