import { View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';

interface Props extends ViewProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({
  title,
  action,
  className,
  children,
  ...rest
}: Props) {
  return (
    <View {...rest} className={classes('gap-3', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="label" tone="muted" headingLevel={2} className="shrink">
          {title}
        </Text>
        {action && (
          <Button {...action} variant="ghost" className="-mx-2 -my-4 px-2" />
        )}
      </View>
      {children}
    </View>
  );
}
