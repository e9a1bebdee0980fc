import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue
} from 'react-native-reanimated';
import { GOLD } from '@/features/progress/components/medal';
import { useColors } from '@/theme/use-theme';

const FLIGHT_MS = 3200;

/** Distances are shares of the screen. */
const PIECES = Array.from({ length: 56 }, () => ({
  across: Math.random() - 0.5,
  lift: 0.3 * Math.random() - 0.08,
  fall: 0.55 + 0.5 * Math.random(),
  turns: 7 * (Math.random() - 0.5),
  flips: 10 + 14 * Math.random(),
  length: 8 + 7 * Math.random()
}));

interface PieceProps {
  piece: (typeof PIECES)[number];
  color: string;
  /** From 0 to 1. */
  time: SharedValue<number>;
}

function Piece({ piece, color, time }: PieceProps) {
  const { width, height } = useWindowDimensions();
  const flight = useAnimatedStyle(() => {
    const now = time.get();
    const burst = 1 - Math.pow(1 - now, 6);

    return {
      opacity: Math.min(1, 5 * (1 - now)),
      transform: [
        { translateX: 1.1 * width * piece.across * burst },
        { translateY: height * (piece.fall * now * now - piece.lift * burst) },
        { rotate: `${360 * piece.turns * now}deg` },
        { scaleY: Math.cos(piece.flips * now) }
      ]
    };
  });

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: 7,
          height: piece.length,
          borderRadius: 2,
          backgroundColor: color
        },
        flight
      ]}
    />
  );
}

/** One burst from a point `top` below the screen's upper edge. */
export function Confetti({ top }: { top: number }) {
  const { primary, success, info } = useColors();
  const palette = [primary, GOLD.face, success, info, GOLD.rim];
  const time = useSharedValue(0);

  useEffect(() => {
    time.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear }));
  }, [time]);

  return (
    <View
      testID="confetti"
      aria-hidden
      pointerEvents="none"
      className="absolute inset-0 items-center overflow-hidden"
    >
      <View style={{ top }}>
        {PIECES.map((piece, at) => (
          <Piece
            key={at}
            piece={piece}
            time={time}
            color={palette[at % palette.length] ?? primary}
          />
        ))}
      </View>
    </View>
  );
}
