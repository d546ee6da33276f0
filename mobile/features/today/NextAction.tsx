import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { TapShield } from '@/components/TapShield';

/** Today's one large button. A double tap on Start workday must not also press what takes its place. */
export function NextAction(button: ButtonProps): ReactElement {
  const [firstLabel] = useState(button.label);
  return (
    <>
      <Button key={button.label} {...button} />
      {button.label !== firstLabel && <TapShield key={`after ${button.label}`} />}
    </>
  );
}
