import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { REPEAT_WINDOW_MS } from '@/hooks/useSinglePress';

/**
 * Covers its parent for a moment after it mounts, so that the second half of a double tap cannot press
 * the button that the first half brought under the finger. A new `key` raises it again.
 */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), REPEAT_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} /> : null;
}
