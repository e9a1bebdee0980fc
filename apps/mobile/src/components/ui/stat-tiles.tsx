import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/theme/palette';
import { useCrowded } from '@/theme/use-crowded';

interface Stat {
  label: string;
  value: string;
  note?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Set on the value. */
  testID?: string;
}

interface Props {
  stats: readonly Stat[];
  columns?: number;
}

/** One card of equal, ruled tiles that wrap into rows. */
export function StatTiles({ stats, columns }: Props) {
  const crowded = useCrowded();
  const wanted = columns ?? (stats.length === 4 ? 2 : 3);
  const across = crowded ? Math.min(wanted, 2) : wanted;

  return (
    <View className="overflow-hidden rounded-md border border-line bg-card">
      <View className="-mr-px -mb-px flex-row flex-wrap">
        {stats.map(({ label, value, note, icon, tone, testID }) => (
          <View
            key={label}
            accessible
            className="grow items-center gap-1 border-r border-b border-line px-2 py-4"
            style={{ width: `${Math.floor(100 / across)}%` }}
          >
            <View className="max-w-full flex-row items-center gap-1">
              {icon && <Icon icon={icon} size={14} tone="primary" />}
              <Text
                variant="caption"
                tone="muted"
                className="shrink text-center"
              >
                {label}
              </Text>
            </View>
            <Text
              variant="subhead"
              tone={tone}
              numeric
              testID={testID}
              className="text-center"
            >
              {value}
            </Text>
            {note !== undefined && (
              <Text variant="caption" tone="muted" className="text-center">
                {note}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
