import { useIsFocused } from '@react-navigation/native';
import type { GoalStanding } from '@shooting/domain/progress/goals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { TappableCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGoals } from '@/features/progress/hooks/use-goals';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { joinFacts } from '@/lib/format/join-facts';
import { useAppNavigation } from '@/lib/use-app-navigation';

function GoalBadge({ standing }: { standing: GoalStanding }) {
  const { t, format } = useProgressWords();
  const { goal, reached, best, hasEnded } = standing;

  if (reached > 0) {
    return <Badge tone="success" label={t('goals.reached')} />;
  }

  if (hasEnded) {
    return <Badge label={t('goals.ended')} />;
  }

  return best ? (
    <Badge
      label={t('goals.aboveBest', {
        points: format.editable(goal.total - best, 1)
      })}
    />
  ) : null;
}

export function GoalCard({
  standing,
  onPress
}: {
  standing: GoalStanding;
  onPress: () => void;
}) {
  const { t, format, words } = useProgressWords();
  const isFocused = useIsFocused();
  const { goal, course, sessions, reached, best, recentAverage } = standing;
  const total = format.editable(goal.total);
  const scope = goal.isMatchOnly ? 'match' : 'any';

  return (
    <TappableCard
      testID={isFocused ? 'goal' : undefined}
      className="gap-1"
      onPress={onPress}
    >
      <Text variant="caption" tone="muted">
        {joinFacts(words.discipline(course), words.course(course))}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="subhead" weight="semibold" numeric>
          {goal.byDate
            ? t('goals.totalBy', { total, day: format.day(goal.byDate) })
            : total}
        </Text>
        <GoalBadge standing={standing} />
      </View>
      <Text variant="small" tone="muted">
        {sessions === 0
          ? t(`goals.waiting.${scope}`)
          : t(`goals.facts.${scope}`, {
              average: words.average(recentAverage),
              best: words.score(best, course),
              reached: format.number(reached),
              sessions: format.number(sessions)
            })}
      </Text>
    </TappableCard>
  );
}

/** The open goal whose date is nearest. */
export function NextGoalSection() {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const next = useGoals().find(({ hasEnded }) => !hasEnded);

  return next ? (
    <Section title={t('goals.one')}>
      <GoalCard standing={next} onPress={() => navigation.navigate('Goals')} />
    </Section>
  ) : null;
}
