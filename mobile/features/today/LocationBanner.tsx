import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { dismissLocationProblem, locationProblem, locationProblems, openLocationSettings } from '@/services/location';

/** Says how to enable location after an action was saved without it. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useSyncExternalStore(locationProblems.subscribe, locationProblem);
  if (!problem) return null;
  const openSettings = openLocationSettings;
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      text={t('today.location.title')}
      detail={t(openSettings ? `today.location.${problem}` : 'today.location.browser')}
      action={openSettings && { label: t('today.location.openSettings'), onPress: () => openSettings(problem) }}
      onDismiss={dismissLocationProblem}
    />
  );
}
