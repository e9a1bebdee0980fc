import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIZE = 220;
const QUIET_MODULES = 4;

/** Black on white in both themes, since not every camera reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden rounded-md"
    >
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
