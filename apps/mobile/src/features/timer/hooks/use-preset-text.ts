import {
  listTimedStages,
  offersSighters,
  type TimerSetup
} from '@shooting/domain/timer/presets';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useDisciplineNames } from '@/lib/discipline-names';

export function usePresetText() {
  const { t } = useTranslation('timer');
  const names = useDisciplineNames();

  return (setup: TimerSetup) => {
    const { discipline, part } = setup;

    if (part === 'free' || (part === 'whole' && !offersSighters(setup))) {
      const name =
        part === 'free'
          ? 'free'
          : discipline.isRested
            ? 'cardClock'
            : 'matchClock';

      return {
        title: t(`preset.${name}.title`),
        detail: t(`preset.${name}.detail`)
      };
    }

    const stages = listTimedStages(setup);
    const times = stages.flatMap(({ timing }): readonly (number | string)[] =>
      timing === 'duel' ? ['3/7'] : timing === 'match-clock' ? [] : timing
    );

    return {
      title: part === 'whole' ? t('preset.whole') : names.stage(stages[0]),
      detail: [
        t('preset.series', { count: sumBy(stages, each => each.seriesCount) }),
        times.length > 0 && `${[...new Set(times)].join(', ')} s`
      ]
    };
  };
}
