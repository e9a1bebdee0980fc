import { DISCIPLINES } from '@shooting/domain/disciplines/disciplines';
import { RANGE_FILE_PROVIDER } from '@shooting/domain/schemas/session.schema';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { innerTensText, totalText } from '@/features/analysis/score-text.utils';
import { useFormat } from '@/lib/format/use-format';
import { useIsUnsent } from '@/store/use-sync';

/** A session in words, for its row and the top of its screen. */
export function useSessionFacts(summary: SessionSummary) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { disciplineCode, origin, total, innerTens, shotCount } = summary;
  const discipline = disciplineCode && DISCIPLINES[disciplineCode];
  const source =
    origin?.provider === RANGE_FILE_PROVIDER ? 'rangeFile' : summary.source;

  return {
    title: disciplineCode
      ? t(`discipline.${disciplineCode}`)
      : (origin?.exerciseName ?? t('unknownDiscipline')),
    source: t(`source.${source}`),
    shots:
      shotCount > 0
        ? t('shots', { count: shotCount })
        : t('warmups', { count: summary.warmupShots }),
    total: total === null ? null : totalText(format, total, summary.scoring),
    innerTens: innerTens ? innerTensText(innerTens, discipline?.maxRing) : null,
    isUnsent: useIsUnsent('sessions', summary.id)
  };
}
