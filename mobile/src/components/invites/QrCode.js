import { useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { corners, useTheme } from '../../theme';

const LARGEST = 260;

/** The `[start, length]` of each run of dark squares in a row. */
const darkRuns = (row) =>
  [...row.map(Number).join('').matchAll(/1+/g)].map(({ 0: run, index }) => [
    index,
    run.length,
  ]);

/** Drawn here, so that the link goes to no one. */
export function QrCode({ text, label }) {
  const { colours } = useTheme();
  const { data, size } = useMemo(
    () => encode(text, { ecc: 'M', border: 4 }),
    [text],
  );
  // Whole points, or seams would show between the squares.
  const unit = Math.floor(LARGEST / size);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: size * unit,
        height: size * unit,
        borderRadius: corners.field,
        backgroundColor: colours.paper,
      }}
    >
      {data.flatMap((row, y) =>
        darkRuns(row).map(([x, length]) => (
          <View
            key={`${x} ${y}`}
            style={{
              position: 'absolute',
              left: x * unit,
              top: y * unit,
              width: length * unit,
              height: unit,
              backgroundColor: colours.ink,
            }}
          />
        )),
      )}
    </View>
  );
}
