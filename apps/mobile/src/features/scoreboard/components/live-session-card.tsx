import { getFirstCard } from '@shooting/domain/sessions/session-source';
import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLiveSession } from '@/features/scoreboard/hooks/use-live';
import { RowScore, useSessionFacts } from '@/features/sessions';
import { useAppNavigation } from '@/lib/use-app-navigation';

function LiveCard({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation('scoreboard');
  const navigation = useAppNavigation();
  const { title, shots, total, innerTens } = useSessionFacts(summary);

  return (
    <TappableCard
      testID="live-session"
      className="flex-row items-center gap-3 border-selected-line bg-selected"
      onPress={() => navigation.navigate('SessionDetail', { id: summary.id })}
    >
      <IconTile icon={Radio} tone="accent" size={44} />
      <View className="flex-1">
        <Text weight="semibold">{t('live.now')}</Text>
        <Text variant="small" tone="soft" numeric>
          {`${title} · ${summary.shotCount > 0 ? shots : t('edit.warmups', { count: summary.warmupShots })}`}
        </Text>
      </View>
      <RowScore {...{ total, innerTens }} />
    </TappableCard>
  );
}

/** The session that is being shot now, from this provider or any. */
export function LiveSessionCard({ provider }: { provider?: string }) {
  const live = useLiveSession();

  return live && (!provider || getFirstCard(live)?.source === provider) ? (
    <LiveCard summary={live} />
  ) : null;
}
