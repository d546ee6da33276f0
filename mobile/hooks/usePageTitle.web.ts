import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser tab, and the page's language, after the screen in front. */
export function usePageTitle(title: string): void {
  const { t, i18n } = useTranslation();
  const appName = t('common.appName');
  const { language } = i18n;
  useFocusEffect(
    useCallback(() => {
      document.title = title === appName ? title : `${title} · ${appName}`;
      document.documentElement.lang = language;
    }, [title, appName, language]),
  );
}
