import type { Face } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { getFaceLayout } from '@shooting/scan/geometry/face-layout';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G } from 'react-native-svg';
import { TARGET_COLORS } from '@/features/analysis';
import { CardCanvas } from '@/features/scan/components/card-canvas';
import { TopMark } from '@/features/scan/components/top-mark';
import type { HitEditor } from '@/features/scan/hooks/use-hit-editor';
import type { ShownPhoto } from '@/features/scan/hooks/use-scan-session';

interface Props {
  face: Face;
  editor: HitEditor;
  photo?: ShownPhoto;
}

const MAX_SIZE = 480;
const GUTTERS = 32;
const CLOSE_UP = 3;
const FINGER = 14;
const HANDLE = 48;
const MIN_MARK = 5;

/** The card with its hits. A tap selects or adds one, and the selected one can be dragged. */
export function HitBoard({ face, editor, photo }: Props) {
  const { t } = useTranslation('scan');
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - GUTTERS);
  const [dragged, setDragged] = useState<Position | null>(null);
  const { card, hit, closeUp } = editor;
  const radiusMm =
    photo?.radiusMm ?? getFaceLayout(face).outerRadius + card.holeDiameterMm;
  const scale = ((closeUp ? CLOSE_UP : 1) * size) / (2 * radiusMm);
  const originX = size / 2 - (closeUp?.xMm ?? 0) * scale;
  const originY = size / 2 + (closeUp?.yMm ?? 0) * scale;
  const markRadius = Math.max(
    MIN_MARK,
    (card.holeDiameterMm / 2) * scale + 1.5
  );
  const toPoint = ({ xMm, yMm }: Position) => ({
    cx: originX + xMm * scale,
    cy: originY - yMm * scale
  });
  const positionAt = (x: number, y: number) => ({
    xMm: (clamp(x, 0, size) - originX) / scale,
    yMm: (originY - clamp(y, 0, size)) / scale
  });
  const handle = hit && toPoint(hit);
  const draggedTo = (by: { translationX: number; translationY: number }) =>
    positionAt(
      (handle?.cx ?? 0) + by.translationX,
      (handle?.cy ?? 0) + by.translationY
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x, y }) => editor.tap(positionAt(x, y), FINGER / scale));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(3)
    .onUpdate(event => setDragged(draggedTo(event)))
    .onEnd(event => editor.move(draggedTo(event)))
    .onFinalize(() => setDragged(null));

  return (
    <View className="self-center overflow-hidden rounded-lg bg-fill">
      <CardCanvas
        face={face}
        photo={photo}
        size={size}
        radiusMm={radiusMm}
        frame={{
          x: originX - radiusMm * scale,
          y: originY - radiusMm * scale,
          side: 2 * radiusMm * scale
        }}
      />
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        {card.hits.map((each, place) => {
          const point = toPoint((each === hit && dragged) || each);
          const color = each === hit ? TARGET_COLORS.group : TARGET_COLORS.hit;

          return (
            <G key={place} fill="none">
              <Circle
                {...point}
                r={markRadius}
                stroke={TARGET_COLORS.black}
                strokeWidth={3.5}
                strokeOpacity={0.6}
              />
              <Circle
                {...point}
                r={markRadius}
                stroke={color}
                strokeWidth={2}
                strokeDasharray={each.doubtful ? '3 3' : undefined}
              />
              {each === hit && (
                <Circle
                  {...point}
                  r={markRadius + 8}
                  stroke={color}
                  strokeWidth={1.5}
                />
              )}
            </G>
          );
        })}
      </Svg>
      <TopMark />
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          testID="hit-board"
          role="img"
          aria-label={t('hits.board', { count: card.hits.length })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {handle && (
            <GestureDetector gesture={drag}>
              <View
                testID="hit-handle"
                collapsable={false}
                style={{
                  position: 'absolute',
                  left: handle.cx - HANDLE / 2,
                  top: handle.cy - HANDLE / 2,
                  width: HANDLE,
                  height: HANDLE
                }}
              />
            </GestureDetector>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
