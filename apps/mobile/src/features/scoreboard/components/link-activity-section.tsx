import type { ScoreboardLink } from '@shooting/api/scoreboard';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLinkText } from '@/features/scoreboard/hooks/use-link-text';
import { describeChanges } from '@/features/scoreboard/scoreboard.utils';
import { useFormat } from '@/lib/format/use-format';

export function LinkActivitySection({ link }: { link: ScoreboardLink }) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const text = useLinkText();
  const gaps = link.follow?.gaps ?? [];

  return (
    <>
      {link.skippedCount > 0 && (
        <Section title={t('skipped.title', { total: link.skippedCount })}>
          <RowGroup>
            {link.skipped.map(({ externalId, name, date, reason }) => (
              <ListRow
                key={externalId}
                title={name || t('unnamed')}
                detail={[date && format.date(date), t(`skipped.${reason}`)]}
              />
            ))}
          </RowGroup>
          <Text variant="small" tone="muted">
            {t('skipped.hint')}
          </Text>
        </Section>
      )}
      {gaps.length > 0 && (
        <Section title={t('follow.gapsTitle')}>
          <RowGroup>
            {gaps.map(gap => (
              <ListRow key={gap.from} title={text.gap(gap)} />
            ))}
          </RowGroup>
          <Text variant="small" tone="muted">
            {t('follow.gapAdvice')}
          </Text>
        </Section>
      )}
      <Section title={t('history.title')}>
        {link.history.length > 0 ? (
          <RowGroup>
            {link.history.map(entry => (
              <ListRow
                key={entry.at}
                title={describeChanges(entry)}
                detail={format.dateTime(entry.at)}
              />
            ))}
          </RowGroup>
        ) : (
          <Text tone="muted">
            {link.importedCount > 0
              ? t('history.known', { count: link.importedCount })
              : t('history.empty')}
          </Text>
        )}
      </Section>
    </>
  );
}
