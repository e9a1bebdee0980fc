import { BadgeRow } from '@/components/ui/badge-row';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import {
  useLicenceText,
  type ExpiryWords
} from '@/features/gear/hooks/use-licence-text';

interface Props extends Pick<
  ListRowProps,
  'icon' | 'title' | 'onPress' | 'testID'
> {
  facts?: (string | undefined)[];
  expiryDate: string | undefined;
  words?: ExpiryWords;
  isArchived?: boolean;
  /** A further red badge. */
  alarm?: string;
}

/** Anything that expires, in amber from 30 days before and in red afterwards. */
export function ExpiryRow({
  facts = [],
  expiryDate,
  words,
  isArchived,
  alarm,
  ...row
}: Props) {
  const { expiry } = useLicenceText();
  const text = expiryDate ? expiry({ expiryDate }, words) : undefined;
  const badge = isArchived || text?.state === 'valid' ? undefined : text?.badge;

  return (
    <ListRow
      {...row}
      iconTone={badge?.tone ?? 'neutral'}
      detail={[...facts, text?.date]}
    >
      <BadgeRow
        isArchived={isArchived}
        badges={[
          badge,
          alarm !== undefined && { label: alarm, tone: 'danger' }
        ]}
      />
    </ListRow>
  );
}
