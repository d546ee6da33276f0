import { useWindowDimensions } from 'react-native';

const WIDE_FROM_PX = 900;

/** Whether there is room for a list and its detail side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM_PX;
}
