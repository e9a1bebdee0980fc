import { useIsFocused } from '@react-navigation/native';
import type { Face } from '@shooting/domain/disciplines/faces';
import { getFaceLayout } from '@shooting/scan/geometry/face-layout';
import { CameraView } from 'expo-camera';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TARGET_COLORS } from '@/features/analysis';
import { TopMark } from '@/features/scan/components/top-mark';

interface Props {
  ref: Ref<CameraView>;
  face: Face;
  onReady: () => void;
  onError: () => void;
}

/** In a box of 100. The margin leaves room for shots that just touch the last ring. */
const GUIDE = { cx: 50, cy: 50, r: 44, fill: 'none' };
const SHADE_WIDTH = 30;

export function Viewfinder({ ref, face, onReady, onError }: Props) {
  const { blackRadius, outerRadius } = getFaceLayout(face);
  const isFocused = useIsFocused();

  return (
    <View
      aria-hidden
      className="aspect-square w-full max-w-form self-center overflow-hidden rounded-lg bg-fill"
    >
      {isFocused && (
        <CameraView
          ref={ref}
          facing="back"
          animateShutter={false}
          style={StyleSheet.absoluteFill}
          onCameraReady={onReady}
          onMountError={onError}
        />
      )}
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          {...GUIDE}
          r={GUIDE.r + SHADE_WIDTH / 2}
          stroke={TARGET_COLORS.black}
          strokeOpacity={0.45}
          strokeWidth={SHADE_WIDTH}
        />
        <Circle {...GUIDE} stroke={TARGET_COLORS.hit} strokeWidth={0.8} />
        <Circle
          {...GUIDE}
          r={(GUIDE.r * blackRadius) / outerRadius}
          stroke={TARGET_COLORS.hit}
          strokeWidth={0.5}
          strokeDasharray="2 2"
        />
      </Svg>
      <TopMark />
    </View>
  );
}
