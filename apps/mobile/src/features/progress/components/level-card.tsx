import { useIsFocused } from '@react-navigation/native';
import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import { getFullMatch } from '@shooting/domain/progress/course';
import {
  getAverageNeeded,
  MIN_LEVEL_SESSIONS,
  getLevel,
  LEVELS,
  type Level
} from '@shooting/domain/progress/level';
import { findDiscipline, getResults } from '@shooting/domain/progress/progress';
import { View } from 'react-native';
import { Card, TappableCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import {
  useLeadingDiscipline,
  useProgress
} from '@/features/progress/hooks/use-progress';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { joinFacts } from '@/lib/format/join-facts';
import { useAppNavigation } from '@/lib/use-app-navigation';

interface Props {
  discipline: DisciplineCode;
}

/** One bar for each level, filled as far as the shooter has come. */
function LevelSteps({ percent }: { percent: number }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {LEVELS.map(({ name, fromPercent }, at) => {
        const toPercent = LEVELS[at + 1]?.fromPercent ?? 100;
        const share = (percent - fromPercent) / (toPercent - fromPercent);

        return (
          <View
            key={name}
            className="h-2 flex-1 overflow-hidden rounded-full bg-fill"
          >
            {share >= 0 && percent > 0 && (
              <View
                className="h-full min-w-2 rounded-full bg-primary"
                style={{ width: `${100 * Math.min(1, share)}%` }}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

function LevelFigures({ discipline }: Props) {
  const { t, format, words } = useProgressWords();
  const progress = useProgress();
  const isFocused = useIsFocused();
  const results = getResults(progress, discipline);
  const match = getFullMatch(
    findDiscipline(progress, discipline) ?? DEFAULT_DISCIPLINE
  );
  const level = getLevel(results, match.discipline);

  function describe({ average, next }: Level): string {
    const toNext = next
      ? t('level.next', {
          level: t(`level.${next.name}`),
          needed: average
            ? format.editable(getAverageNeeded(next, match))
            : format.percent(next.fromPercent / 100)
        })
      : t('level.top');

    return average
      ? `${t('level.average', { count: average.sessions, average: format.editable(average.total), max: format.editable(match.maxTotal) })} ${toNext}`
      : toNext;
  }

  return (
    <>
      <View className="gap-1">
        <Text variant="caption" tone="muted">
          {joinFacts(t('level.title'), words.discipline(match))}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {/* Home and Progress both stay mounted, and only one may carry the id. */}
          <Text
            variant={level ? 'heading' : 'subhead'}
            tone={level ? 'ink' : 'muted'}
            testID={isFocused ? 'level' : undefined}
          >
            {t(`level.${level?.band.name ?? 'unknown'}`)}
          </Text>
          {level && (
            <Text variant="subhead" tone="accent" numeric>
              {format.percent(level.percent / 100, 1)}
            </Text>
          )}
        </View>
      </View>
      <LevelSteps percent={level?.percent ?? 0} />
      <Text variant="small" tone="muted">
        {level
          ? describe(level)
          : t('level.missing', { count: MIN_LEVEL_SESSIONS - results.count })}
      </Text>
    </>
  );
}

export function LevelCard({ discipline }: Props) {
  return (
    <Card>
      <LevelFigures discipline={discipline} />
    </Card>
  );
}

export function HomeLevelCard() {
  const navigation = useAppNavigation();
  const discipline = useLeadingDiscipline();

  return (
    <TappableCard
      onPress={() => navigation.popTo('Tabs', { screen: 'Progress' })}
    >
      <LevelFigures discipline={discipline} />
    </TappableCard>
  );
}
