import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Radius from 'lucide-react-native/icons/radius';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/ui/stat-tiles';
import { formatTotal } from '@/features/analysis/score-text.utils';
import { useFormat } from '@/lib/format/use-format';

const UNKNOWN = '–';

/** Potential, mean radius and rhythm. One that is unknown says what it lacks. */
export function SessionFigures({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const { potential, total, meanRadiusMm, rhythm, scoring } = summary;
  const gain = (potential ?? 0) - (total ?? 0);
  const lacking = t(
    meanRadiusMm === null ? 'figure.needsPositions' : 'figure.unknownFace'
  );
  const effect =
    gain > 0
      ? t('figure.ifCentred', {
          gain: `+${formatTotal(format, gain, scoring)}`
        })
      : t(gain < 0 ? 'figure.alreadyCentred' : 'figure.noGain');

  return (
    <StatTiles
      stats={[
        {
          testID: 'potential',
          icon: Crosshair,
          label: t('figure.potential'),
          value:
            potential === null
              ? UNKNOWN
              : formatTotal(format, potential, scoring),
          note: potential === null ? lacking : effect
        },
        {
          testID: 'mean-radius',
          icon: Radius,
          label: t('figure.meanRadius'),
          value: meanRadiusMm === null ? UNKNOWN : format.length(meanRadiusMm),
          note:
            meanRadiusMm === null
              ? lacking
              : t('series.shots', { count: summary.positionedShots })
        },
        {
          testID: 'rhythm',
          icon: Timer,
          label: t('figure.rhythm'),
          value: rhythm
            ? t('figure.seconds', { seconds: format.number(rhythm.meanSec, 1) })
            : UNKNOWN,
          note: rhythm
            ? t('figure.deviation', {
                seconds: format.number(rhythm.deviationSec, 1)
              })
            : t('figure.needsTimes')
        }
      ]}
    />
  );
}
