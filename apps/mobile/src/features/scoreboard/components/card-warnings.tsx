import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/lib/format/use-format';

/** Says when a session may not hold all that the range counted. */
export function CardWarnings({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const { publishedTotal, mayBeCutOff } = getFirstCard(summary)?.status ?? {};

  return (
    <>
      {publishedTotal !== undefined && (
        <Notice
          tone="warning"
          title={t('session.published', {
            total: format.editable(publishedTotal)
          })}
          message={t('session.notAddingUp')}
        />
      )}
      {mayBeCutOff && <Notice tone="warning" message={t('session.cutOff')} />}
    </>
  );
}
