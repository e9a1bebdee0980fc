import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

/** One of several things, any of which can be chosen. */
export function TickRow({
  isTicked,
  ...row
}: ListRowProps & { isTicked: boolean }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      chevron={false}
      leading={
        <Icon
          icon={isTicked ? SquareCheck : Square}
          size={22}
          tone={isTicked ? 'accent' : 'muted'}
        />
      }
      {...row}
    />
  );
}
