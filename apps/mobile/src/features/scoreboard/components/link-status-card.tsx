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
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { isActive } from '@/features/scoreboard/scoreboard.utils';
import { useFormat } from '@/lib/format/use-format';

const TONES = {
  unlinked: 'neutral',
  linked: 'success',
  expired: 'danger',
  error: 'warning'
} as const;

export function ImportProgress({
  done,
  total
}: NonNullable<ScoreboardLink['progress']>) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();

  return (
    <View className="gap-2">
      <Text variant="small" tone="soft" numeric>
        {total === null
          ? t('progress.listing')
          : t('progress.count', {
              done: format.number(done),
              total: format.number(total)
            })}
      </Text>
      <ProgressBar
        share={total ? done / total : 0}
        label={t('progress.label')}
      />
      <Text variant="small" tone="muted">
        {t('progress.hint')}
      </Text>
    </View>
  );
}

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
          <Text variant="subhead">{link.providerName}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {link.accountName}
          </Text>
        </View>
        <Badge
          label={t(`status.${status}`)}
          tone={TONES[status]}
          testID="scoreboard-status"
        />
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
