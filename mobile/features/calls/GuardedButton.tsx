import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { haptics } from '@/services/haptics';

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

/** A disabled button that still answers a tap, so that its form can say what is missing. */
export function GuardedButton({ onRefused, ...button }: ButtonProps & { onRefused(): unknown }): ReactElement {
  function refuse(): void {
    haptics.warning();
    onRefused();
  }

  return (
    <View onStartShouldSetResponder={() => !!button.disabled} onResponderRelease={refuse}>
      <View style={button.disabled && UNTOUCHABLE}>
        <Button {...button} />
      </View>
    </View>
  );
}
