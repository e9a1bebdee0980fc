import type { Gap, ScoreboardLink } from '@shooting/api/scoreboard';
import { useTranslation } from 'react-i18next';
import { MAKERS } from '@/features/scoreboard/makers.constants';
import { useFormat } from '@/lib/format/use-format';

export function useLinkText() {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();

  return {
    name({ provider, providerName }: ScoreboardLink): string {
      const maker = MAKERS.find(each => each === provider);

      return providerName ?? (maker ? t(`maker.${maker}.name`) : provider);
    },

    /** Whose results it brings, and from where. */
    subject({ accountName, follow }: ScoreboardLink): string {
      return follow
        ? [
            follow.name ?? t('follow.lane', { lane: follow.lane }),
            follow.clubName,
            follow.rangeName
          ].join(' · ')
        : (accountName ?? '');
    },

    gap: ({ from, to }: Gap): string =>
      t('follow.gap', {
        from: format.dateTime(from),
        to:
          format.date(from) === format.date(to)
            ? format.time(to)
            : format.dateTime(to)
      }),

    score: ({
      total,
      shotCount
    }: {
      total: number | null;
      shotCount: number;
    }): string =>
      total
        ? t('follow.total', { total: format.editable(total) })
        : t('follow.fired', { count: shotCount })
  };
}
