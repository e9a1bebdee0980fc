import type { LimitStanding } from '@shooting/domain/licences/standings';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';

const WORDS = {
  quota: { left: 'allowance.remain', taken: 'allowance.bought' },
  stock: { left: 'allowance.room', taken: 'allowance.held' }
} as const;

/** One limit and what remains of it. The bar empties as it is used, and fills red once it is exceeded. */
export function LimitMeter({ standing }: { standing: LimitStanding }) {
  const { t, counted, limitName, riseText } = useLicenceText();
  const { limit, applies, used, remaining } = standing;
  const words = WORDS[limit.basis === 'stock' ? 'stock' : 'quota'];
  const isOver = remaining < 0;
  const name = limitName(limit);
  const rise = riseText(standing.returns[0]);

  return (
    <View className="gap-1">
      <Text variant="small" weight="medium" tone="soft">
        {name}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        {applies ? (
          <Text
            variant="subhead"
            weight="semibold"
            tone={isOver ? 'danger' : 'ink'}
            className="shrink"
            numeric
          >
            {t(
              isOver ? 'allowance.over' : words.left,
              counted(Math.abs(remaining))
            )}
          </Text>
        ) : (
          <Text tone="muted" className="shrink">
            {t('allowance.notInForce')}
          </Text>
        )}
        <Text variant="small" tone="muted" numeric>
          {t(words.taken, counted(used))}
        </Text>
      </View>
      <ProgressBar
        share={isOver ? 1 : remaining / limit.quantity}
        label={name}
        tone={isOver ? 'danger' : applies ? 'primary' : 'muted'}
        className="my-1"
      />
      {rise !== undefined && (
        <Text variant="small" tone="muted">
          {rise}
        </Text>
      )}
    </View>
  );
}
