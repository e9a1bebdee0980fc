import type { ScoreboardLink } from '@shooting/sync/protocol/scoreboard';
import Monitor from 'lucide-react-native/icons/monitor';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { ImportProgress } from '@/features/scoreboard/components/import-progress';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { useFormat } from '@/lib/format/use-format';

const TONES = {
  unlinked: 'neutral',
  linked: 'success',
  expired: 'danger',
  error: 'warning'
} as const;

interface Props {
  link: ScoreboardLink;
  isSyncing: boolean;
  onSync: () => void;
}

export function LinkStatusCard({ link, isSyncing, onSync }: Props) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const { status, problem, progress, lastSyncAt } = link;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Monitor} tone="accent" size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subhead">{link.providerName}</Text>
            <Badge
              label={t(`status.${status}`)}
              tone={TONES[status]}
              testID="scoreboard-status"
            />
          </View>
          <Text variant="small" tone="muted">
            {link.accountName}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line pt-4">
        <Text tone="muted">{t('lastSync')}</Text>
        <Text weight="medium" numeric>
          {lastSyncAt ? format.dateTime(lastSyncAt) : t('notYet')}
        </Text>
      </View>
      {problem && (
        <Notice
          tone={status === 'expired' ? 'danger' : 'warning'}
          title={t(`problem.${problem}.title`)}
          message={t(`problem.${problem}.message`)}
        />
      )}
      {isActive(link) && (
        <>
          {progress && <ImportProgress {...progress} />}
          <Button
            icon={RefreshCw}
            label={t('syncNow')}
            busy={isSyncing}
            onPress={onSync}
          />
        </>
      )}
    </Card>
  );
}
