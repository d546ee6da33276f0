import { Platform } from 'react-native';

/** Says that a button is the chosen one. Phones call that selected; ARIA allows a button only to be pressed. */
export function selectedButton(selected: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
}
