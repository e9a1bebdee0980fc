import type { LimitStanding } from '@shooting/domain/licences/standings';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/features/gear/gear.utils';
import { useLicenceText } from '@/features/licences/hooks/use-licence-text';

/** One limit: what remains, what is used, and when more frees up. The bar empties as it is used, and fills red when it is exceeded. */
export function LimitMeter({ standing }: { standing: LimitStanding }) {
  const { t, counted, limitName, riseText } = useLicenceText();
  const { limit, applies, used, remaining } = standing;
  const isOver = remaining < 0;
  const name = limitName(limit);
  const next = riseText(standing.returns[0]);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        {applies ? (
          <Text
            variant="subhead"
            weight="semibold"
            tone={isOver ? 'danger' : 'ink'}
            numeric
          >
            {t('allowance.remain', counted(Math.max(0, remaining)))}
          </Text>
        ) : (
          <Text tone="muted">{t('allowance.notInForce')}</Text>
        )}
        <Text variant="small" tone={isOver ? 'danger' : 'muted'} numeric>
          {joinFacts(
            t(
              limit.basis === 'stock' ? 'allowance.held' : 'allowance.used',
              counted(used)
            ),
            isOver && t('allowance.over', counted(-remaining))
          )}
        </Text>
      </View>
      <ProgressBar
        share={isOver ? 1 : remaining / limit.quantity}
        label={name}
        tone={isOver ? 'danger' : applies ? 'primary' : 'muted'}
      />
      <Text variant="small" tone="muted">
        {next ? `${name}. ${next}` : name}
      </Text>
    </View>
  );
}
