import type { Clash } from '@shooting/sync/store/record-editor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { useDifferenceWords } from '@/features/sync/hooks/use-difference-words';

const MAX_SHOWN_AT_FIRST = 4;

/** Each value that differs, with the user's beside the other. */
export function DifferenceList({
  differences
}: {
  differences: readonly Clash[];
}) {
  const { t } = useTranslation('changes');
  const describe = useDifferenceWords();
  const [limit, setLimit] = useState(MAX_SHOWN_AT_FIRST);

  return (
    <View className="gap-3">
      {differences
        .slice(0, limit)
        .map(describe)
        .map((words, at) => (
          <View key={at} className="gap-1.5">
            <Text variant="small" weight="medium">
              {words.label}
            </Text>
            <SideBySide stacks>
              {(['mine', 'theirs'] as const).map(side => (
                <View key={side} className="rounded-sm bg-fill px-3 py-2">
                  <Text variant="caption" tone="soft">
                    {t(`side.${side}`)}
                  </Text>
                  <Text>{words[side]}</Text>
                </View>
              ))}
            </SideBySide>
          </View>
        ))}
      {differences.length > limit && (
        <Button
          variant="ghost"
          label={t('showAll', { count: differences.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </View>
  );
}
