import type { ScoreboardLink, SendingRange } from '@shooting/api/scoreboard';
import { nameKey } from '@shooting/domain/gear/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { LanePicker } from '@/features/scoreboard/components/lane-picker';
import { PickerWait } from '@/features/scoreboard/components/picker-wait';
import { useSendingRanges } from '@/features/scoreboard/hooks/use-range-picker';

const MAX_RANGES_UNSEARCHED = 8;
const MAX_RANGES_SHOWN = 30;

type Range = Omit<SendingRange, 'eventName'>;

function RangeList({
  provider,
  onChoose
}: {
  provider: string;
  onChoose: (range: Range) => void;
}) {
  const { t } = useTranslation('scoreboard');
  const [search, setSearch] = useState('');
  const { data: ranges, error, refetch } = useSendingRanges(provider);

  if (!ranges) {
    return <PickerWait error={error} onRetry={() => void refetch()} />;
  }

  const found = ranges.filter(({ clubName, rangeName }) =>
    nameKey(`${clubName} ${rangeName}`).includes(nameKey(search))
  );

  return (
    <>
      {(ranges.length > MAX_RANGES_UNSEARCHED || search !== '') && (
        <SearchField
          label={t('follow.search')}
          value={search}
          onChange={setSearch}
        />
      )}
      {found.length === 0 ? (
        <Notice
          tone="neutral"
          title={t('follow.noRanges')}
          message={t('follow.rangesHint')}
        />
      ) : (
        <>
          <RowGroup>
            {found.slice(0, MAX_RANGES_SHOWN).map(range => (
              <ListRow
                key={`${range.club}/${range.range}`}
                title={range.clubName}
                detail={[range.rangeName, range.eventName]}
                onPress={() => onChoose(range)}
              />
            ))}
          </RowGroup>
          <Text variant="small" tone="muted">
            {t('follow.rangesHint')}
          </Text>
        </>
      )}
    </>
  );
}

/** Club and range first, then a name or a lane. It opens on the range that was last followed. */
export function FollowPicker({
  link,
  onDone
}: {
  link: ScoreboardLink;
  onDone: () => void;
}) {
  const { t } = useTranslation('scoreboard');
  const [range, setRange] = useState<Range | null>(link.follow);

  return range ? (
    <Section
      title={t('follow.whereAreYou')}
      action={{ label: t('follow.otherRange'), onPress: () => setRange(null) }}
    >
      <Text weight="semibold">{`${range.clubName} · ${range.rangeName}`}</Text>
      <LanePicker
        link={link}
        address={{ club: range.club, range: range.range }}
        onDone={onDone}
      />
    </Section>
  ) : (
    <Section title={t('follow.whichRange')}>
      <RangeList provider={link.provider} onChoose={setRange} />
    </Section>
  );
}
