import type { Language } from '@domain/fields';
import { useAppSelector } from '@/store/hooks';

export function useLanguage(): Language {
  return useAppSelector((state) => state.preferences.language);
}
