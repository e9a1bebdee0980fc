import { fitEllipse } from '@shooting/domain/analysis/group';
import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { mapPair, type Pair } from '@shooting/domain/progress/comparisons';
import {
  listAverageGroups,
  type Figures
} from '@shooting/domain/progress/figures';
import { hasPosition, type Shot } from '@shooting/domain/sessions/shot';
import { Circle } from '@shopify/react-native-skia';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import {
  GroupMarks,
  TARGET_COLORS,
  TargetCanvas,
  toPixels
} from '@/features/analysis';
import { FaceSegments } from '@/features/progress/components/face-segments';

export type FaceShot = Shot & { face: FaceCode | null };

interface Props {
  sides: Pair<Figures>;
  names: Pair<string>;
  /** Drawn only when single sessions are compared. */
  shots?: Pair<readonly FaceShot[]>;
}

const SIDE_COLORS = [TARGET_COLORS.group, TARGET_COLORS.hit] as const;
const MARGIN = 1.4;
const MIN_RADIUS_MM = 4;

/** Both sides' ellipses and centres on one face. */
export function GroupOverlay({ sides, names, shots }: Props) {
  const { t } = useTranslation('progress');
  const [chosen, setChosen] = useState<FaceCode | null>();
  const byFace = mapPair(sides, listAverageGroups);
  const faces = [...new Set(byFace.flat().map(each => each.face))];
  const face =
    chosen !== undefined && faces.includes(chosen) ? chosen : faces[0];

  if (face === undefined) {
    return null;
  }

  const layers = mapPair(byFace, (groups, side) => ({
    name: names[side],
    color: SIDE_COLORS[side],
    group: groups.find(each => each.face === face)?.group,
    hits: (shots?.[side] ?? [])
      .filter(shot => shot.face === face)
      .filter(hasPosition)
  }));
  const reaches = layers.map(({ group }) =>
    group
      ? Math.hypot(group.centre.xMm, group.centre.yMm) +
        (fitEllipse(group)?.semiMajorMm ?? group.meanRadiusMm)
      : 0
  );

  return (
    <Card>
      <FaceSegments faces={faces} value={face} onChange={setChosen} />
      <TargetCanvas
        face={face}
        radiusMm={MARGIN * Math.max(MIN_RADIUS_MM, ...reaches)}
        label={t('compare.overlay')}
      >
        {viewport =>
          layers.map(({ color, group, hits }) => (
            <Fragment key={color}>
              {hits.map((hit, at) => (
                <Circle
                  key={at}
                  c={toPixels(viewport, hit)}
                  r={3}
                  color={color}
                />
              ))}
              {group && <GroupMarks {...{ viewport, group, color }} />}
            </Fragment>
          ))
        }
      </TargetCanvas>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {layers.map(({ name, color, group }) => (
          <View
            key={color}
            className="max-w-full flex-row items-center gap-1.5"
          >
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: color }}
            />
            <Text variant="caption" tone="muted" className="shrink">
              {group ? name : t('compare.noPositions', { name })}
            </Text>
          </View>
        ))}
      </View>
      {!shots && (
        <Text variant="small" tone="muted">
          {t('compare.averageGroup')}
        </Text>
      )}
    </Card>
  );
}
