import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';

interface QuestionProps {
  icon: LucideIcon;
  title: string;
  facts: string;
  message: string;
  accept: { label: string; onPress: () => void };
  decline?: { label: string; onPress: () => void };
  /** What to look at before answering. */
  children?: ReactNode;
}

export function Question({
  icon,
  title,
  facts,
  message,
  accept,
  decline,
  children
}: QuestionProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="info" />
        <View className="flex-1 gap-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" tone="muted">
            {facts}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="soft">
        {message}
      </Text>
      {children}
      <SideBySide>
        {decline && <Button {...decline} variant="secondary" />}
        <Button {...accept} variant="secondary" tone="accent" />
      </SideBySide>
    </Card>
  );
}
