import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { APP_MARK } from '@/theme/app-mark';
import { PALETTES } from '@/theme/palette';

const { card, ink, primary } = PALETTES.dark;

export function AppMark() {
  const { ringRadii, ringWidth, hit } = APP_MARK;

  return (
    <View aria-hidden>
      <Svg width={72} height={72} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={card} />
        {ringRadii.map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            stroke={ink}
            strokeWidth={ringWidth}
            fill="none"
          />
        ))}
        <Circle cx={hit.x} cy={hit.y} r={hit.radius} fill={primary} />
      </Svg>
    </View>
  );
}
