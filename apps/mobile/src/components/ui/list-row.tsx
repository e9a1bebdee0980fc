import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import type { StatusTone, Tone } from '@/theme/palette';
import { useCrowded } from '@/theme/use-crowded';

const InGroupContext = createContext(false);

export interface ListRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  /** A muted line; a list is joined with dots, leaving out empty entries. */
  detail?: string | (string | false | null | undefined)[];
  /** Text at the right, or under the title when large text leaves no room. */
  value?: string;
  icon?: LucideIcon;
  iconTone?: StatusTone;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Goes under the detail: badges, a bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  iconTone,
  tone,
  leading,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  className,
  children,
  ...rest
}: ListRowProps) {
  const crowded = useCrowded();
  const frame = classes(
    'min-h-14 flex-row items-center gap-3 border-b border-line',
    use(InGroupContext) ? 'px-4 py-3' : 'py-4',
    className
  );
  const facts = [detail].flat().filter(Boolean).join(' · ');
  const content = (
    <>
      {icon ? !crowded && <IconTile icon={icon} tone={iconTone} /> : leading}
      <View className="flex-1 gap-1">
        <Text weight="medium" tone={tone}>
          {title}
        </Text>
        {value !== undefined && crowded && <Text tone="soft">{value}</Text>}
        {facts !== '' && (
          <Text variant="small" tone="muted">
            {facts}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && !crowded && (
        <Text tone="soft" className="max-w-[55%] text-right">
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  return onPress ? (
    <Tappable feedback="dim" {...rest} onPress={onPress} className={frame}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} className={frame}>
      {content}
    </View>
  );
}

/** Rows in one card, ruled between. */
export function RowGroup({ className, children, ...rest }: ViewProps) {
  return (
    <View
      {...rest}
      className={classes(
        'overflow-hidden rounded-md border border-line bg-card',
        className
      )}
    >
      {/* Pulls the last row's rule under the card's own border. */}
      <View className="-mb-px">
        <InGroupContext value>{children}</InGroupContext>
      </View>
    </View>
  );
}
