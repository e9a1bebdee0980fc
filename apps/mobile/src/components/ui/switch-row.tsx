import { Switch, View } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useColors } from '@/theme/use-theme';

interface Props extends Pick<
  ListRowProps,
  'detail' | 'icon' | 'className' | 'disabled' | 'testID'
> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A browser's own switch would be a second control nested in the row. */
function DrawnSwitch({ value }: { value: boolean }) {
  return (
    <View
      className={`h-7 w-12 rounded-full p-1 ${value ? 'items-end bg-primary' : 'bg-muted'}`}
    >
      <View className="h-5 w-5 rounded-full bg-card" />
    </View>
  );
}

export function SwitchRow({ label, value, onChange, ...rest }: Props) {
  const colors = useColors();

  return (
    <ListRow
      {...rest}
      title={label}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        process.env.EXPO_OS === 'web' ? (
          <DrawnSwitch value={value} />
        ) : (
          <View aria-hidden pointerEvents="none">
            <Switch
              value={value}
              trackColor={{ true: colors.primary, false: colors.muted }}
            />
          </View>
        )
      }
    />
  );
}
