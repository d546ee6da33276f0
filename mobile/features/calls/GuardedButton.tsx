import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { haptics } from '@/services/haptics';

/** A disabled button that still answers a tap, so that its form can say what is missing. */
export function GuardedButton({ onRefused, ...button }: ButtonProps & { onRefused(): unknown }): ReactElement {
  function refuse(): void {
    haptics.warning();
    onRefused();
  }

  return (
    <View>
      <Button {...button} />
      {button.disabled && (
        <Pressable accessible={false} tabIndex={-1} aria-hidden style={StyleSheet.absoluteFill} onPress={refuse} />
      )}
    </View>
  );
}
