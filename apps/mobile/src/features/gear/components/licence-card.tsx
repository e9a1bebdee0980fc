import type { Licence } from '@shooting/domain/gear/gear-records';
import { buildQuotaLedger } from '@shooting/domain/licences/quota-ledger';
import { listLimitStandings } from '@shooting/domain/licences/standings';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import IdCard from 'lucide-react-native/icons/id-card';
import { View } from 'react-native';
import { BadgeRow } from '@/components/ui/badge-row';
import { TappableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { LimitMeter } from '@/features/gear/components/limit-meter';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import { classes } from '@/lib/classes';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LicenceCard({ licence }: { licence: Licence }) {
  const { t, index, today, fullName, capacity, expiry } = useLicenceText();
  const navigation = useAppNavigation();
  const { state, badge, date } = expiry(licence);
  const held = capacity(licence);
  // An expired licence allows nothing, whatever is left of its limits.
  const all =
    state === 'expired'
      ? []
      : listLimitStandings(buildQuotaLedger(index, licence), today);
  const standings = all.filter(({ applies }) => applies);

  return (
    <TappableCard
      testID="licence-card"
      className={classes('gap-3', state === 'expired' && 'border-danger')}
      onPress={() => navigation.navigate('LicenceDetail', { id: licence.id })}
    >
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={IdCard}
          tone={state === 'valid' ? 'neutral' : badge.tone}
        />
        <View className="flex-1 gap-1">
          <Text weight="semibold">{fullName(licence)}</Text>
          {held.text !== '' && (
            <Text variant="small" tone="soft">
              {held.text}
            </Text>
          )}
          <Text variant="small" tone={state === 'expired' ? 'danger' : 'muted'}>
            {date}
          </Text>
          <BadgeRow
            isArchived={licence.isArchived}
            badges={[state !== 'valid' && badge, held.badge]}
          />
        </View>
        <Icon icon={ChevronRight} tone="muted" />
      </View>
      {standings.map((standing, place) => (
        <View key={place} className="border-t border-line pt-3">
          <LimitMeter standing={standing} />
        </View>
      ))}
      {standings.length === 0 && state !== 'expired' && (
        <Text variant="small" tone="muted">
          {t(all.length === 0 ? 'limit.none' : 'limit.noneInForce')}
        </Text>
      )}
    </TappableCard>
  );
}
