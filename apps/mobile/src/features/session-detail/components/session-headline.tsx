import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { formatTotal } from '@/features/analysis';
import { SessionBadges, useSessionFacts } from '@/features/sessions';
import { useFormat } from '@/lib/format/use-format';

export function SessionHeadline({
  summary,
  isLive
}: {
  summary: SessionSummary;
  isLive: boolean;
}) {
  const { t } = useTranslation(['sessions', 'scoreboard']);
  const format = useFormat();
  const facts = useSessionFacts(summary);
  const { total, maxTotal, otherTotal, scoring, scoredShots } = summary;
  const unscored = summary.shotCount - scoredShots;
  const other = scoring === 'whole' ? 'decimal' : 'whole';
  const counts = [
    scoredShots > 0 && t('shots', { count: scoredShots }),
    unscored > 0 && t('detail.unscored', { count: unscored }),
    summary.warmupShots > 0 && t('warmups', { count: summary.warmupShots }),
    otherTotal !== null &&
      t(other === 'whole' ? 'detail.inRings' : 'detail.inDecimals', {
        total: formatTotal(format, otherTotal, other)
      })
  ];

  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" headingLevel={2} className="flex-1">
            {facts.title}
          </Text>
          {isLive && (
            <Badge
              label={t('scoreboard:live.badge')}
              tone="accent"
              icon={Radio}
            />
          )}
        </View>
        <Text variant="small" tone="muted">
          {`${format.longDay(summary.day)} · ${facts.source}`}
        </Text>
        {facts.match !== '' && (
          <Text variant="small" tone="soft">
            {facts.match}
          </Text>
        )}
      </View>
      {total === null ? (
        <Text variant="heading">
          {summary.dryFireMin ? facts.shots : t('detail.noScore')}
        </Text>
      ) : (
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="display" numeric testID="session-total">
            {facts.total}
          </Text>
          {facts.innerTens !== null && (
            <Text variant="subhead" weight="semibold" tone="accent" numeric>
              {facts.innerTens}
            </Text>
          )}
          <Text tone="muted" numeric className="ml-auto">
            {`${t('detail.outOf', { max: formatTotal(format, maxTotal, scoring) })} · ${format.percent(total / maxTotal, 1)}`}
          </Text>
        </View>
      )}
      <Text variant="small" tone="muted">
        {counts.filter(Boolean).join(' · ')}
      </Text>
      <SessionBadges summary={summary} isUnsent={facts.isUnsent} />
    </View>
  );
}
