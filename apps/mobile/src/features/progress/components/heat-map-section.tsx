import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import {
  facesOf,
  heatMapOf,
  type HeatMap
} from '@shooting/domain/progress/heat-map';
import { getResults } from '@shooting/domain/progress/progress';
import {
  periodRange,
  TREND_PERIODS,
  type TrendPeriod
} from '@shooting/domain/progress/trend';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { GridNote, TargetCanvas, ZoneTable } from '@/features/analysis';
import { FilterChip } from '@/features/progress/components/filter-chip';
import { HeatLayer } from '@/features/progress/components/heat-layer';
import { HEAT_STOPS } from '@/features/progress/heat-colors.utils';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';
import { useToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';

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
      {!heat.face && <GridNote radiusMm={heat.reachMm} />}
    </Card>
  );
}

export function HeatMapSection({ discipline, disciplines }: Props) {
  const { t } = useProgressWords();
  const catalogue = useCatalogue();
  const names = useDisciplineNames();
  const options = useDisciplineChoices(disciplines);
  const [chosen, setChosen] = useState(discipline);
  const [faceAt, setFaceAt] = useState(0);
  const [period, setPeriod] = useState<TrendPeriod>('all');
  const today = useToday();
  const shown = disciplines.includes(chosen) ? chosen : discipline;
  const faces = facesOf(catalogue.find(shown) ?? DEFAULT_DISCIPLINE);
  const results = getResults(useProgress(), shown);
  const range = periodRange(period, today);
  const heat = heatMapOf(results, faces[faceAt] ?? faces[0] ?? null, range);
  const noShots = results.lastDay < range.from ? 'noSessions' : 'noShots';
  const lack = heat.shots > 0 ? 'noPositions' : noShots;

  return (
    <Section title={t('heat.title')}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {options.length > 1 && (
          <FilterChip
            label={t('heat.discipline')}
            options={options}
            value={shown}
            onChange={code => {
              setChosen(code);
              setFaceAt(0);
            }}
          />
        )}
        <FilterChip
          label={t('heat.period')}
          value={period}
          onChange={setPeriod}
          options={TREND_PERIODS.map(value => ({
            value,
            label: t(`heat.periods.${value}`)
          }))}
        />
      </View>
      {faces.length > 1 && (
        <Segments
          label={t('heat.target')}
          value={faceAt}
          onChange={setFaceAt}
          options={faces.map((face, value) => ({
            value,
            label: face ? names.face(face) : t('word.unknown')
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
