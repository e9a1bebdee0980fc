import { getSessionDiscipline } from '@shooting/domain/disciplines/catalogue';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { formatInnerTens, formatTotal } from '@/features/analysis';
import { useMatchText } from '@/features/sessions/hooks/use-match-text';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';
import { useIsUnsent } from '@/store/use-sync';

/** Gives any session in words. */
export function useSessionText() {
  const { t } = useTranslation('sessions');
  const names = useDisciplineNames();
  const matchText = useMatchText();
  const format = useFormat();

  return (summary: SessionSummary) => {
    const { total, innerTens, shotCount } = summary;
    const discipline = getSessionDiscipline(summary);
    const source = summary.via === 'file' ? 'rangeFile' : summary.source;

    return {
      title: names.session(summary),
      match: summary.isMatch
        ? matchText.describe(summary)
        : (summary.venue ?? ''),
      source: t(`source.${source}`),
      shots: summary.dryFireMin
        ? t('dryFire', { minutes: summary.dryFireMin })
        : shotCount > 0
          ? t('shots', { count: shotCount })
          : t('warmups', { count: summary.warmupShots }),
      total:
        total === null ? null : formatTotal(format, total, summary.scoring),
      innerTens: innerTens
        ? formatInnerTens(innerTens, discipline?.maxRing)
        : null
    };
  };
}

/** For a session's row and the top of its screen. */
export function useSessionFacts(summary: SessionSummary) {
  const describe = useSessionText();

  return {
    ...describe(summary),
    isUnsent: useIsUnsent('sessions', summary.id)
  };
}
