import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.65 };

/** Whatever can be tapped: a button unless given another role, dimmed while pressed. */
export function Touchable({ role = 'button', style, onPress, ...pressable }: TouchableProps): ReactElement {
  // In a browser, Pressable answers the space bar only for buttons; checkboxes and radios need it too.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault: () => void }): void {
      if (event.key !== ' ' || pressable.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...pressable}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && PRESSED]}
    />
  );
}
