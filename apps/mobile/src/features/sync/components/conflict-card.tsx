import type { Conflict } from '@shooting/sync/store/store-format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DifferenceList } from '@/features/sync/components/difference-list';
import { useConflict } from '@/features/sync/hooks/use-conflict';

export function ConflictCard({ conflict }: { conflict: Conflict }) {
  const { t } = useTranslation('sync');
  const { facts, differences, restoreMine, keepServers } =
    useConflict(conflict);
  const explanation = conflict.base ? 'conflict.own' : 'conflict.all';

  return (
    <Card className="mt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{t(`kind.${conflict.kind}`)}</Text>
        <Badge tone="warning" label={t('conflict.title')} />
      </View>
      {Boolean(facts) && <Text>{facts}</Text>}
      <Text variant="small" tone="muted">
        {t(differences.length > 0 ? explanation : 'conflict.alike')}
      </Text>
      {differences.length > 0 && (
        <>
          <DifferenceList differences={differences} />
          <Button
            variant="secondary"
            label={t('conflict.restore')}
            onPress={restoreMine}
          />
        </>
      )}
      <Button
        variant="ghost"
        label={t('conflict.keep')}
        onPress={keepServers}
      />
    </Card>
  );
}
