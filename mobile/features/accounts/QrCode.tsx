import type { ReactElement } from 'react';
import { View } from 'react-native';
import { qrModules } from './qrModules';

const LARGEST_SIDE = 240;
const QUIET_MODULES = 4;

/** Black on white in both themes, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { side, runs } = qrModules(text);
  const modules = side + 2 * QUIET_MODULES;
  const unit = Math.floor(LARGEST_SIDE / modules);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: modules * unit, height: modules * unit, alignSelf: 'center', backgroundColor: 'white' }}
    >
      {runs.map(({ row, column, length }) => (
        <View
          key={row * side + column}
          style={{
            position: 'absolute',
            top: (QUIET_MODULES + row) * unit,
            left: (QUIET_MODULES + column) * unit,
            width: length * unit,
            height: unit,
            backgroundColor: 'black',
          }}
        />
      ))}
    </View>
  );
}
