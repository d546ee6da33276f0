import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { RowText, useRowStyles, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface RadioRowProps extends RowTextProps {
  selected: boolean;
  onPress: () => unknown;
  disabled?: boolean;
}

export function RadioRow({ selected, onPress, disabled, ...text }: RadioRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable role="radio" aria-checked={selected} disabled={disabled} onPress={onPress} style={styles.row}>
      <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} size={24} tone={selected ? 'primary' : 'quiet'} />
      <RowText {...text} tone={disabled ? 'quiet' : 'main'} />
    </Touchable>
  );
}
