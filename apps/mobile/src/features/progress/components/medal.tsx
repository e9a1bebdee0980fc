import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/theme/use-theme';

export const GOLD = { face: '#F7C548', rim: '#D99A12', relief: '#9A6700' };

/** A gold medal struck with a target. */
export function Medal({ size }: { size: number }) {
  const colors = useColors();
  const ring = { cx: 32, cy: 42, fill: 'none', stroke: GOLD.relief };

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M52 0H38L24 26h14z" fill={colors.decline} />
        <Path d="M12 0h14l14 26H26z" fill={colors.primary} />
        <Circle cx={32} cy={42} r={21} fill={GOLD.rim} />
        <Circle cx={32} cy={42} r={18} fill={GOLD.face} />
        <Circle {...ring} r={12.5} strokeWidth={1.5} />
        <Circle {...ring} r={7.5} strokeWidth={1.5} />
        <Circle cx={32} cy={42} r={3} fill={GOLD.relief} />
      </Svg>
    </View>
  );
}
