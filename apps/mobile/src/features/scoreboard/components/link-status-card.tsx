import type { ScoreboardLink } from '@shooting/api/scoreboard';
import Monitor from 'lucide-react-native/icons/monitor';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { ImportProgress } from '@/features/scoreboard/components/import-progress';
import { useLinkActions } from '@/features/scoreboard/hooks/use-link-actions';
import { useLinkText } from '@/features/scoreboard/hooks/use-link-text';
import { useIsAsking } from '@/features/scoreboard/hooks/use-scoreboard-links';
import { useScoreboardSync } from '@/features/scoreboard/hooks/use-scoreboard-sync';
import {
  describeProblem,
  isActive
} from '@/features/scoreboard/scoreboard.utils';
import { useFormat } from '@/lib/format/use-format';

const TONES = {
  unlinked: 'neutral',
  ended: 'neutral',
  off: 'neutral',
  linked: 'success',
  expired: 'danger',
  error: 'warning'
} as const;

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="muted">{label}</Text>
      <Text weight="medium" numeric>
        {value}
      </Text>
    </View>
  );
}

interface Props {
  link: ScoreboardLink;
  /** Leads to the link's own screen, from anywhere else. */
  onOpen?: () => void;
}

export function LinkStatusCard({ link, onOpen }: Props) {
  const { t } = useTranslation('scoreboard');
  const format = useFormat();
  const text = useLinkText();
  const actions = useLinkActions(link);
  const isSyncing = useIsAsking(link.provider);
  const { syncAndReport } = useScoreboardSync();
  const { follow, progress, lastSyncAt } = link;
  const status = !link.providerName
    ? 'off'
    : follow?.endedBy
      ? 'ended'
      : link.status;
  const problem = describeProblem(link);
  const isRunning = isActive(link);
  const resume = status === 'ended' ? 'follow.again' : 'linkAgain';

  return (
    <Card className="gap-4" testID={`link-${link.provider}`}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Monitor} tone="accent" size={44} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="subhead">{text.name(link)}</Text>
            <Badge
              label={t(`status.${status}`)}
              tone={status === 'linked' && problem ? 'warning' : TONES[status]}
              testID="scoreboard-status"
            />
          </View>
          <Text variant="small" tone="muted">
            {text.subject(link)}
          </Text>
        </View>
      </View>
      <View className="gap-2 border-t border-line pt-4">
        <Fact
          label={t(problem ? 'lastGoodSync' : 'lastSync')}
          value={lastSyncAt ? format.dateTime(lastSyncAt) : t('notYet')}
        />
        {follow && isRunning && !problem && (
          <Fact
            label={t('follow.range')}
            value={t(follow.isSending ? 'follow.sending' : 'follow.idle')}
          />
        )}
        {follow?.until && isRunning ? (
          <Fact label={t('follow.until')} value={format.time(follow.until)} />
        ) : null}
        {follow?.endedBy && (
          <Text variant="small" tone="muted">
            {t(`follow.endedBy.${follow.endedBy}`)}
          </Text>
        )}
      </View>
      {problem && (
        <Notice
          {...problem}
          tone={status === 'expired' ? 'danger' : 'warning'}
        />
      )}
      {isRunning && progress && <ImportProgress {...progress} />}
      <View className="gap-3">
        {isRunning && (
          <Button
            icon={RefreshCw}
            label={t('syncNow')}
            busy={isSyncing}
            onPress={() => void syncAndReport(link.provider)}
          />
        )}
        {isRunning && follow?.lane ? (
          <Button
            variant="secondary"
            label={t('follow.stop')}
            onPress={() => void actions.stop()}
          />
        ) : null}
        <SideBySide>
          {onOpen &&
            (isRunning || status === 'off' ? (
              <Button
                variant="secondary"
                label={t('details')}
                onPress={onOpen}
              />
            ) : (
              <Button label={t(resume)} onPress={onOpen} />
            ))}
          <Button
            variant="secondary"
            tone="danger"
            label={t('unlink.action')}
            onPress={() => void actions.unlink()}
          />
        </SideBySide>
      </View>
    </Card>
  );
}
