import type { FaceCode } from '@shooting/domain/disciplines/faces';
import {
  keepsPosition,
  listEntered,
  type EnteredShot
} from '@shooting/domain/entry/session-draft';
import { placedShot } from '@shooting/domain/entry/shot-entry';
import { hasPosition } from '@shooting/domain/sessions/shot';
import { Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent
} from 'react-native';
import { withSkia } from '@/components/styled/with-skia';
import { Text } from '@/components/ui/text';
import {
  HitMarks,
  getRingsRadius,
  formatShot,
  TARGET_COLORS,
  TargetCanvas,
  toPixels,
  toPosition,
  ZoomButton
} from '@/features/analysis';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { useFormat } from '@/lib/format/use-format';
import { haptic } from '@/platform/haptics';

const SHARE_OF_HEIGHT = 0.34;
/** The gutters, and the column beside the target. */
const SIDE_ROOM = 96;
const CLOSE_RINGS = 4;

/** Touch shows the shot, dragging moves it, and lifting enters it. Lifting outside the target cancels. */
function TargetPad({ face, at }: { face: FaceCode; at: number }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { width, height } = useWindowDimensions();
  const { store, put } = useEntryActions();
  const { series, scoring, discipline } = useEntry(state => state.draft.scores);
  const [isWhole, setIsWhole] = useState(false);
  const [held, setHeld] = useState<EnteredShot | null>(null);
  const size = Math.floor(
    Math.min(width - SIDE_ROOM, height * SHARE_OF_HEIGHT, 400)
  );
  const radiusMm = getRingsRadius(face, isWhole ? undefined : CLOSE_RINGS);
  const viewport = { size, radiusMm };
  const { gaugeMm } = discipline;
  const placed = (from: number, to: number) =>
    series
      .slice(from, to)
      .flatMap(listEntered)
      .filter(shot => keepsPosition(shot, face))
      .filter(hasPosition);
  const aim = held && hasPosition(held) ? toPixels(viewport, held) : null;

  function shotUnder({ nativeEvent }: GestureResponderEvent) {
    const { locationX: x, locationY: y } = nativeEvent;
    const { cursor, draft } = store.getState();

    return cursor && Math.min(x, y) >= 0 && Math.max(x, y) <= size
      ? placedShot(draft.scores, cursor, toPosition(viewport, x, y))
      : null;
  }

  function release(event: GestureResponderEvent) {
    const shot = shotUnder(event);

    setHeld(null);

    if (shot) {
      haptic('light');
      put(shot);
    }
  }

  return (
    <View className="flex-row justify-center gap-3">
      <View style={{ width: size, height: size }}>
        <TargetCanvas {...{ face, radiusMm }} label={t('keypad.target')}>
          {() => (
            <>
              <HitMarks
                {...{ viewport, gaugeMm }}
                hits={placed(Math.max(0, at - 1), at)}
                look="faded"
              />
              <HitMarks {...{ viewport, gaugeMm }} hits={placed(at, at + 1)} />
              {aim && (
                <Path
                  path={`M${aim.x} 0V${size}M0 ${aim.y}H${size}`}
                  style="stroke"
                  strokeWidth={1.5}
                  color={TARGET_COLORS.group}
                />
              )}
            </>
          )}
        </TargetCanvas>
        <View
          testID="target-pad"
          className="absolute top-0 left-0 h-full w-full"
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={event => setHeld(shotUnder(event))}
          onResponderMove={event => setHeld(shotUnder(event))}
          onResponderRelease={release}
          onResponderTerminate={() => setHeld(null)}
        />
      </View>
      <View className="w-13 items-center justify-between">
        <Text variant="heading" tone="accent" numeric maxFontSizeMultiplier={1}>
          {held && formatShot(format, held, scoring)}
        </Text>
        <ZoomButton isWhole={isWhole} onChange={setIsWhole} />
      </View>
    </View>
  );
}

export const EntryTargetPad = withSkia(TargetPad, { minHeight: 200 });
