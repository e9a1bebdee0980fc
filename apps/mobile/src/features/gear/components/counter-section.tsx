import type { CounterLine } from '@shooting/domain/licences/counter';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { suggestAmmoId } from '@/features/gear/purchase-form.domain';
import { useAppNavigation } from '@/lib/use-app-navigation';

const DAYS_IN = { years: 365, months: 30.4, weeks: 7, days: 1 };
const UNITS = ['years', 'months', 'weeks'] as const;

function Figure({
  label,
  value,
  isAlarm
}: {
  label: string;
  value: string;
  isAlarm?: boolean;
}) {
  return (
    <View className="min-w-[28%] shrink">
      <Text
        variant="subhead"
        weight="semibold"
        tone={isAlarm ? 'danger' : 'ink'}
        numeric
      >
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function CounterRow({ line }: { line: CounterLine }) {
  const { t, index, format } = useGearText();
  const navigation = useAppNavigation();
  const { calibre, profiles, allowed, stock, daysLeft } = line;

  function formatSpan(days: number): string {
    const unit = UNITS.find(each => days >= 2 * DAYS_IN[each]) ?? 'days';

    return t(`counter.${unit}`, { count: Math.floor(days / DAYS_IN[unit]) });
  }

  return (
    <ListRow
      testID="counter-line"
      title={calibre || (profiles[0]?.name ?? '')}
      accessibilityHint={t('purchase.add')}
      chevron={false}
      trailing={<Icon icon={Plus} tone="accent" />}
      onPress={() =>
        navigation.navigate(
          'PurchaseForm',
          profiles.length > 0
            ? { ammoId: suggestAmmoId(index, profiles) }
            : { calibre }
        )
      }
    >
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {allowed !== null && (
          <Figure
            label={t(allowed === 'expired' ? 'licence' : 'counter.allowed')}
            value={
              typeof allowed === 'number'
                ? format.number(allowed)
                : t(`counter.${allowed}`)
            }
            isAlarm={allowed === 'expired'}
          />
        )}
        {stock !== null && (
          <Figure label={t('lot.stock')} value={format.number(stock)} />
        )}
        {daysLeft !== null && (
          <Figure label={t('counter.lasts')} value={formatSpan(daysLeft)} />
        )}
      </View>
    </ListRow>
  );
}

/** For each calibre: what may be bought today, what is in stock and how long that lasts. A press adds a purchase. */
export function CounterSection({ lines }: { lines: CounterLine[] }) {
  const { t } = useGearText();

  return lines.length === 0 ? null : (
    <Section title={t('counter.title')} testID="counter">
      <RowGroup>
        {lines.map(line => (
          <CounterRow key={line.profiles[0]?.id ?? line.calibre} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}
