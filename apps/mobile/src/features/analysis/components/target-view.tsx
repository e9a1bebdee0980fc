import type { CanvasRef } from '@shopify/react-native-skia';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GridNote } from '@/features/analysis/components/grid-note';
import { TargetCanvas } from '@/features/analysis/components/target-canvas';
import { TargetLegend } from '@/features/analysis/components/target-legend';
import {
  GroupMarks,
  HitMarks
} from '@/features/analysis/components/target-marks';
import { ZoomButton } from '@/features/analysis/components/zoom-button';
import type { TargetSelection } from '@/features/analysis/hooks/use-target-selection';
import {
  radiusAround,
  radiusToRing
} from '@/features/analysis/target-viewport.utils';
import { classes } from '@/lib/classes';
import { useDisciplineNames } from '@/lib/discipline-names';

interface Props {
  selection: TargetSelection;
  gaugeMm: number;
  canvasRef: RefObject<CanvasRef | null>;
  /** False while the view is being photographed. */
  showsControls: boolean;
}

/** The zoom follows all of the face's hits, so that it holds still from series to series. */
export function TargetView({
  selection,
  gaugeMm,
  canvasRef,
  showsControls
}: Props) {
  const { t } = useTranslation('analysis');
  const names = useDisciplineNames();
  const [isWhole, setIsWhole] = useState(false);
  const { face, faceHits, hits, group, seriesAt } = selection;
  const radiusMm =
    face && isWhole
      ? radiusToRing(face)
      : radiusAround(face, faceHits, gaugeMm);

  return (
    <View className="gap-2">
      <TargetCanvas
        {...{ face, radiusMm, canvasRef }}
        label={t('target.picture', {
          face: face ? names.face(face) : t('target.grid'),
          count: hits.length
        })}
      >
        {viewport => (
          <>
            {seriesAt !== null && (
              <HitMarks
                {...{ viewport, gaugeMm }}
                hits={faceHits}
                look="faded"
              />
            )}
            <HitMarks
              {...{ viewport, gaugeMm, hits }}
              look={seriesAt === null ? 'plain' : 'numbered'}
            />
            {group && group.shots > 1 && (
              <GroupMarks {...{ viewport, group }} />
            )}
          </>
        )}
      </TargetCanvas>
      <View
        className={classes('flex-row items-center gap-2', face && 'min-h-12')}
      >
        <TargetLegend shots={hits.length} />
        {face && showsControls && (
          <ZoomButton isWhole={isWhole} onChange={setIsWhole} />
        )}
      </View>
      {!face && <GridNote radiusMm={radiusMm} />}
    </View>
  );
}
