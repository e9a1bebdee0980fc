import Check from 'lucide-react-native/icons/check';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

/** One option of several, ticked when chosen. */
export function ChoiceRow({
  selected,
  ...row
}: ListRowProps & { selected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      chevron={false}
      tone={selected ? 'accent' : 'ink'}
      trailing={selected && <Icon icon={Check} tone="accent" />}
      {...row}
    />
  );
}
