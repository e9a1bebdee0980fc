import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';

type Entry = ComponentProps<typeof Badge> | false | undefined;

/** Takes no room when none of its badges applies. */
export function BadgeRow({
  badges,
  isArchived
}: {
  badges?: Entry[];
  isArchived?: boolean;
}) {
  const { t } = useTranslation();
  const shown = [
    isArchived && { label: t('record.archived') },
    ...(badges ?? [])
  ].flatMap(badge => badge || []);

  return shown.length === 0 ? null : (
    <View className="flex-row flex-wrap gap-1.5">
      {shown.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
