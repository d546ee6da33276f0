import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/RadioGroup';
import { usePeople } from '@/features/accounts/usePeople';

export interface Employee extends Option<string> {
  isActive: boolean;
}

/** The active employees, by name, and also anybody in `assignedIds` who no longer is one. */
export function useEmployees(assignedIds: string[]): Employee[] {
  const { t } = useTranslation();
  const { people } = usePeople();
  const assigned = new Set(assignedIds.filter((id) => id !== ''));
  const known = people.flatMap(({ id, displayName, role, active }) => {
    const isActive = active && role === 'employee';
    const detail = isActive ? undefined : t('schedule.board.disabled');
    return isActive || assigned.has(id) ? { value: id, label: displayName, detail, isActive } : [];
  });
  const knownIds = new Set(known.map(({ value }) => value));
  const unknownIds = [...assigned].filter((id) => !knownIds.has(id));
  return [...known, ...unknownIds.map((value) => ({ value, label: t('schedule.unknownPerson'), isActive: false }))];
}
