import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import { referToDiscipline } from '@shooting/domain/disciplines/catalogue';
import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { NO_SHOTS } from '@shooting/domain/sessions/packed-shots';
import { useTranslation } from 'react-i18next';
import { saveDoneInSession } from '@/features/recommendations/recommendation.repository';
import { offerUndo, useAttempt } from '@/lib/actions';
import { deviceToday } from '@/lib/use-today';
import { useCatalogue } from '@/store/catalogue';
import { newId } from '@/store/new-id';
import { useUserSettings } from '@/store/settings';
import { useUserStore } from '@/store/use-account';

export const USUAL_DRY_FIRE_MIN = 20;

/** Marks a recommendation done with a new session of dry fire. */
export function useLogDryFire() {
  const { t } = useTranslation('recommendations');
  const store = useUserStore();
  const catalogue = useCatalogue();
  const { mainDiscipline, timeZone } = useUserSettings();
  const { run } = useAttempt();

  return (item: Recommendation) =>
    run(async () => {
      const code =
        item.finding && 'disciplineCode' in item.finding
          ? item.finding.disciplineCode
          : mainDiscipline;

      offerUndo(
        t('changed.done'),
        await saveDoneInSession(store, item, newId(), {
          ...referToDiscipline(catalogue.find(code) ?? DEFAULT_DISCIPLINE),
          date: new Date().toISOString(),
          day: deviceToday(),
          timeZone,
          capture: { via: 'manual', shots: NO_SHOTS },
          dryFireMin: USUAL_DRY_FIRE_MIN
        })
      );
    });
}
