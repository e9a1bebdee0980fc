import type { SessionSummary } from '@shooting/domain/sessions/session-summary';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { RowScore } from '@/features/sessions/components/row-score';
import { SessionBadges } from '@/features/sessions/components/session-badges';
import { useSessionFacts } from '@/features/sessions/hooks/use-session-facts';
import { useFormat } from '@/lib/format/use-format';

interface Props extends Omit<ListRowProps, 'title'> {
  summary: SessionSummary;
}

/** It may sit in a sheet, outside the navigator, so the caller says what a press does. */
export function SessionRow({ summary, ...row }: Props) {
  const format = useFormat();
  const { title, match, source, shots, total, innerTens, isUnsent } =
    useSessionFacts(summary);

  return (
    <ListRow
      testID="session-row"
      title={title}
      detail={[format.day(summary.day), shots, source]}
      trailing={<RowScore {...{ total, innerTens }} />}
      {...row}
    >
      {match !== '' && (
        <Text variant="small" tone="soft">
          {match}
        </Text>
      )}
      <SessionBadges summary={summary} isUnsent={isUnsent} />
    </ListRow>
  );
}
