import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Makes a `useStyles` hook whose sheet is built once for each theme, however many components use it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new Map<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme) as T & StyleSheet.NamedStyles<unknown>);
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
