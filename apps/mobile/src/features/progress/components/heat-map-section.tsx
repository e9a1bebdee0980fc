import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { buildHeatMap, type HeatMap } from '@shooting/domain/progress/heat-map';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { WhenInView } from '@/components/ui/when-in-view';
import { GridNote, TargetCanvas, ZoneTable } from '@/features/analysis';
import { FaceSegments } from '@/features/progress/components/face-segments';
import { HeatLayer } from '@/features/progress/components/heat-layer';
import { HEAT_STOPS } from '@/features/progress/heat-colors.utils';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';

function HeatCard({ heat }: { heat: HeatMap }) {
  const { t, format } = useProgressWords();
  const drawn = format.number(heat.drawnShots);
  const label = t('heat.summary', { shots: drawn });

  return (
    <Card>
      <WhenInView
        placeholder={
          <View
            accessible
            role="img"
            aria-label={label}
            className="aspect-square w-full max-w-[480px] self-center rounded-sm bg-fill"
          />
        }
      >
        <TargetCanvas face={heat.face} radiusMm={heat.reachMm} label={label}>
          {viewport => <HeatLayer heat={heat} viewport={viewport} />}
        </TargetCanvas>
      </WhenInView>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <Text variant="caption" tone="muted">
          {t('heat.drawn', { drawn, shots: format.number(heat.shots) })}
        </Text>
        <View aria-hidden className="flex-row items-center gap-1.5">
          <Text variant="caption" tone="muted">
            {t('heat.fewer')}
          </Text>
          <View className="flex-row overflow-hidden rounded-full">
            {HEAT_STOPS.map(([red, green, blue]) => (
              <View
                key={green}
                className="h-2 w-3"
                style={{ backgroundColor: `rgb(${red}, ${green}, ${blue})` }}
              />
            ))}
          </View>
          <Text variant="caption" tone="muted">
            {t('heat.more')}
          </Text>
        </View>
      </View>
      {!heat.face && <GridNote radiusMm={heat.reachMm} />}
    </Card>
  );
}

export function HeatMapSection({ view }: { view: ProgressView }) {
  const { t } = useProgressWords();
  const [face, setFace] = useState<FaceCode | null>();
  const heat = buildHeatMap(view.results, view.filter, face);
  const lack = heat ? 'noPositions' : 'noShots';

  return (
    <Section title={t('heat.title')}>
      {heat && (
        <FaceSegments faces={heat.faces} value={heat.face} onChange={setFace} />
      )}
      {heat?.drawnShots ? (
        <HeatCard heat={heat} />
      ) : (
        <EmptyView
          framed
          icon={Flame}
          tone="neutral"
          title={t(`heat.${lack}`)}
          message={t(`heat.${lack}Hint`)}
        />
      )}
      {heat && <ZoneTable zones={heat.zones} />}
    </Section>
  );
}
