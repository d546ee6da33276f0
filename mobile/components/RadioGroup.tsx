import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divided } from './Divided';
import { RadioRow } from './RadioRow';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface RadioGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Divided>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Divided>
    </View>
  );
}
