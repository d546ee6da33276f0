import { useAppSelector } from '@/store/hooks';
import type { Language } from './languages';

export function useLanguage(): Language {
  return useAppSelector((state) => state.preferences.language);
}
