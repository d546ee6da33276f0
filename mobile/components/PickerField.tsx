import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from './AppText';
import { Field, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PickerFrameProps {
  label: string;
  placeholder?: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

interface PickerFieldProps extends PickerFrameProps {
  text: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a field and opens a dialog: the closed face of Select and DateField. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, placeholder, hint, error, disabled, text, icon, onPress } = props;
  const styles = useFieldStyles();

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${text ?? placeholder}`}
        disabled={disabled}
        onPress={open}
        style={[styles.box, styles.picker, !!error && styles.invalid, disabled && styles.disabled]}
      >
        <AppText tone={text && !disabled ? 'main' : 'quiet'} style={styles.pickerValue}>
          {text ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}
