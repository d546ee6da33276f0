import type { TFunction } from 'i18next';
import type { LastLocation } from '@domain/totals/lastLocation';
import { isApproximate } from '@domain/work/callFacts';

/** Labels are typed addresses, so a position without one is named by what recorded it. */
export function placeOf(location: LastLocation, t: TFunction): string {
  const place = location.label || location.clientName || t(`team.location.${location.source}`);
  return isApproximate(location) ? `${place} (${t('team.location.approximate')})` : place;
}
