import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { haptic } from '@/platform/haptics';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** Leave it out for a chip that is a plain button. */
  selected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
  className,
  ...rest
}: ChipProps) {
  const tone = selected ? 'onPrimary' : 'soft';

  return (
    <Tappable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={classes(
        'min-h-12 max-w-full min-w-12 justify-center py-1',
        className
      )}
    >
      <View
        className={classes(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-primary bg-primary' : 'border-line bg-card'
        )}
      >
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** One row of chips, which scrolls out to the screen's edges. */
export function ChipScroller({
  className,
  children
}: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={classes('-mx-4', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-x-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}

/** One choice among chips. It scrolls out to the screen's edges, or wraps. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap = false
}: ChoiceProps<Value> & { wrap?: boolean }) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes('flex-row gap-x-2', wrap && 'flex-wrap')}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => {
            haptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );

  return wrap ? group : <ChipScroller>{group}</ChipScroller>;
}
