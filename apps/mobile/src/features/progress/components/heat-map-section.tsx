import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import {
  facesOf,
  heatMapOf,
  type HeatMap
} from '@shooting/domain/progress/heat-map';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TargetCanvas } from '@/features/analysis/components/target-canvas';
import { ZoneTable } from '@/features/analysis/components/zone-table';
import { HeatLayer } from '@/features/progress/components/heat-layer';
import { HEAT_STOPS } from '@/features/progress/heat-colors.utils';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

interface Props {
  /** The one shown at first. */
  discipline: DisciplineCode;
  disciplines: readonly DisciplineCode[];
}

function HeatCard({ heat }: { heat: HeatMap }) {
  const { t, format } = useProgressWords();
  const drawn = format.number(heat.drawnShots);

  return (
    <Card>
      <TargetCanvas
        face={heat.face}
        radiusMm={heat.reachMm}
        label={t('heat.summary', { shots: drawn })}
      >
        {viewport => <HeatLayer heat={heat} viewport={viewport} />}
      </TargetCanvas>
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
    </Card>
  );
}

export function HeatMapSection({ discipline, disciplines }: Props) {
  const { t } = useProgressWords();
  const options = useDisciplineChoices(disciplines);
  const [chosen, setChosen] = useState(discipline);
  const [faceAt, setFaceAt] = useState(0);
  const shown = disciplines.includes(chosen) ? chosen : discipline;
  const faces = facesOf(shown);
  const heat = heatMapOf(
    useProgress()[shown],
    faces[faceAt] ?? faces[0] ?? null
  );
  const lack = heat.shots > 0 ? 'noPositions' : 'noShots';

  return (
    <Section title={t('heat.title')}>
      {options.length > 1 && (
        <ChipRow
          label={t('heat.discipline')}
          options={options}
          value={shown}
          onChange={setChosen}
        />
      )}
      {faces.length > 1 && (
        <Segments
          label={t('heat.target')}
          value={faceAt}
          onChange={setFaceAt}
          options={faces.map((face, value) => ({
            value,
            label: face ? t(`face.${face}`) : t('word.unknown')
          }))}
        />
      )}
      {heat.drawnShots > 0 ? (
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
      {heat.shots > 0 && <ZoneTable zones={heat.zones} />}
    </Section>
  );
}
