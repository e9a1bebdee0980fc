import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

interface Props {
  title: string;
  facts: string;
  children?: ReactNode;
}

export function DetailHeading({ title, facts, children }: Props) {
  return (
    <View className="gap-2">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {facts !== '' && <Text tone="muted">{facts}</Text>}
      {children}
    </View>
  );
}
