import type { Conflict } from '@shooting/sync/store/store-format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useConflict } from '@/features/sync/hooks/use-conflict';

function Version({ label, facts }: { label: string; facts: string }) {
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text>{facts}</Text>
    </View>
  );
}

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { t } = useTranslation('sync');
  const { mine, kept, restoreMine, keepServers } = useConflict(conflict);

  return (
    <Card className="mt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{t(`kind.${conflict.kind}`)}</Text>
        <Badge tone="warning" label={t('conflict.title')} />
      </View>
      {mine === kept && (
        <Text variant="small" tone="soft">
          {t('conflict.alike')}
        </Text>
      )}
      <Version label={t('conflict.theirs')} facts={kept} />
      <Button
        variant="secondary"
        label={t('conflict.keep')}
        onPress={keepServers}
      />
      <Version label={t('conflict.mine')} facts={mine} />
      <Button
        variant="secondary"
        label={t('conflict.restore')}
        onPress={restoreMine}
      />
    </Card>
  );
}
