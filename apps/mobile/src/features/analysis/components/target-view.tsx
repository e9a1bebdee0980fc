import { findNearestHit } from '@shooting/domain/analysis/shot-steps';
import { hasPosition } from '@shooting/domain/sessions/shot';
import type { CanvasRef } from '@shopify/react-native-skia';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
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
  getPixelsPerMm,
  fitViewRadius,
  getRingsRadius
} from '@/features/analysis/target-viewport.utils';
import { useDisciplineNames } from '@/lib/discipline-names';
import { haptic } from '@/platform/haptics';

/** Pixels beyond a hit's edge that a finger still means it by. */
const TAP_REACH = 22;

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
  const { face, faceHits, hits, group, seriesAt, step } = selection;
  const chosen =
    step && hasPosition(step.shot)
      ? { ...step.shot, index: step.number }
      : null;
  const radiusMm =
    face && isWhole
      ? getRingsRadius(face)
      : fitViewRadius(face, faceHits, gaugeMm);

  return (
    <View className="gap-2">
      <TargetCanvas
        {...{ face, radiusMm, canvasRef }}
        onTap={(position, viewport) => {
          haptic('selection');
          selection.chooseShot(
            findNearestHit(
              hits,
              position,
              gaugeMm / 2 + TAP_REACH / getPixelsPerMm(viewport)
            )?.place ?? null
          );
        }}
        label={t('target.picture', {
          face: face ? names.face(face) : t('target.grid'),
          count: hits.length
        })}
      >
        {viewport => (
          <>
            {hits.length < faceHits.length && (
              <HitMarks
                {...{ viewport, gaugeMm }}
                hits={faceHits}
                look="faded"
              />
            )}
            <HitMarks
              {...{ viewport, gaugeMm, hits }}
              look={
                chosen ? 'dimmed' : seriesAt === null ? 'plain' : 'numbered'
              }
            />
            {group && group.shots > 1 && (
              <GroupMarks {...{ viewport, group }} />
            )}
            {chosen && (
              <HitMarks
                {...{ viewport, gaugeMm }}
                hits={[chosen]}
                look="chosen"
              />
            )}
          </>
        )}
      </TargetCanvas>
      <View className="min-h-12 flex-row items-center gap-2">
        <TargetLegend shots={hits.length} />
        {showsControls && (
          <IconButton
            icon={ListOrdered}
            variant="secondary"
            label={t('shot.start')}
            onPress={() =>
              selection.chooseShot(step ? null : selection.startPlace)
            }
          />
        )}
        {face && showsControls && (
          <ZoomButton isWhole={isWhole} onChange={setIsWhole} />
        )}
      </View>
      {!face && <GridNote radiusMm={radiusMm} />}
    </View>
  );
}
