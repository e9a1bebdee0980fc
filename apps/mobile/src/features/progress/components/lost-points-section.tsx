import {
  MIN_BREAKDOWN_SESSIONS,
  FORM_SESSIONS,
  findLostPoints,
  type LostPoints
} from '@shooting/domain/progress/lost-points';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { PartAveragesCard } from '@/features/progress/components/part-averages-card';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useDisciplineNames } from '@/lib/discipline-names';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';

const FORM_LOOKS = {
  up: { icon: TrendingUp, iconTone: 'success' },
  down: { icon: TrendingDown, iconTone: 'warning' },
  steady: { icon: MoveRight }
} as const;

/** Less than this shows as 0.0. */
const MIN_GAIN = 0.05;

function Verdicts({ form, potentialGap, sessions }: LostPoints) {
  const { t, format } = useProgressWords();
  const gapText = (gap: number) =>
    gap < MIN_GAIN
      ? t('lost.centred')
      : t('lost.potentialGap', { points: format.number(gap, 1) });

  return (
    <RowGroup>
      <ListRow
        {...(form ? FORM_LOOKS[form.direction] : { icon: Hourglass })}
        title={t('lost.form')}
        detail={
          form
            ? t(`lost.${form.direction}`, {
                earlier: format.number(form.earlier, 1),
                recent: format.number(form.recent, 1)
              })
            : t('lost.noForm', { sessions })
        }
      />
      <ListRow
        icon={Crosshair}
        title={t('lost.potential')}
        detail={
          potentialGap === null ? t('lost.noPotential') : gapText(potentialGap)
        }
      />
    </RowGroup>
  );
}

export function LostPointsSection({ view }: { view: ProgressView }) {
  const { t, words } = useProgressWords();
  const names = useDisciplineNames();
  const { results, filter, course } = view;
  const lost = findLostPoints(results, { ...filter, course });
  const { stages } = course.discipline;

  return (
    <Section title={t('lost.title')}>
      {lost.sessions < MIN_BREAKDOWN_SESSIONS ? (
        <EmptyView
          framed
          icon={Hourglass}
          tone="neutral"
          title={t('lost.tooFew')}
          message={t('lost.tooFewHint', { sessions: lost.sessions })}
        />
      ) : (
        <>
          <Text variant="small" tone="muted" className="-mt-2">
            {t('lost.basis', {
              course: words.course(course),
              sessions: Math.min(lost.sessions, FORM_SESSIONS)
            })}
          </Text>
          <Verdicts {...lost} />
          <PartAveragesCard
            title={t('lost.byStage')}
            parts={lost.byStage.map(part => ({
              ...part,
              name: names.stage(stages[part.stage])
            }))}
          />
          <PartAveragesCard
            title={t('lost.bySeries')}
            parts={lost.bySeries.map(part => ({
              ...part,
              name: t('lost.series', { number: part.seriesNo })
            }))}
          />
        </>
      )}
    </Section>
  );
}
