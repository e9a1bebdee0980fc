import { Text } from '@/components/ui/text';

export function RowNote({ note }: { note: string | undefined }) {
  return note ? (
    <Text variant="small" tone="soft" numberOfLines={2}>
      {note}
    </Text>
  ) : null;
}
