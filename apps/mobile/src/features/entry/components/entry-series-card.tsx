import { findShotFault } from '@shooting/domain/entry/draft-problems';
import { listEntered } from '@shooting/domain/entry/session-draft';
import { sumShots } from '@shooting/domain/scoring/totals';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { RevealContext } from '@/components/ui/screen.context';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { formatShot, formatTotal } from '@/features/analysis';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { useEntrySeries } from '@/features/entry/hooks/use-entry-series';
import { useIsShortWindow } from '@/features/entry/hooks/use-is-short-window';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';

const SHOTS_IN_SIGHT = 10;
const PAGE_HEIGHT = 96;

/** Scrolls to the card. Where there is room, the last shots before it stay in sight. */
function ScrollAnchor({ at }: { at: number }) {
  const anchor = useRef<View>(null);
  const isTall = !useIsShortWindow();
  const reveal = use(RevealContext);
  const isFollowed = useEntry(state => state.followedSeries === at);
  // A long card is followed two rows at a time.
  const page = useEntry(({ cursor }) =>
    cursor?.series === at ? Math.floor(cursor.shot / SHOTS_IN_SIGHT) : 0
  );
  const scroll = useEffectEvent(
    () => anchor.current && reveal?.(anchor.current)
  );

  useEffect(() => {
    if (isFollowed) {
      scroll();
    }
  }, [isFollowed, page]);

  return (
    <View
      ref={anchor}
      collapsable={false}
      className={classes('absolute', isTall ? '-top-11' : 'top-5')}
      style={{ marginTop: page * PAGE_HEIGHT }}
    />
  );
}

export function EntrySeriesCard({ at }: { at: number }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { store } = useEntryActions();
  const { series, scoring, discipline, title } = useEntrySeries(at);
  const current = useEntry(({ cursor }) =>
    cursor?.series === at ? cursor.shot : null
  );

  if (!series) {
    return null;
  }

  const entered = listEntered(series);

  return (
    <Card testID={`entry-series-${at + 1}`} className="gap-1.5 p-3">
      <ScrollAnchor at={at} />
      <View className="flex-row items-baseline gap-2">
        <Text variant="label" tone="muted" headingLevel={2} className="flex-1">
          {title}
        </Text>
        <Text weight="semibold" numeric tone={entered.length ? 'ink' : 'muted'}>
          {entered.length
            ? formatTotal(format, sumShots(entered, scoring), scoring)
            : '–'}
        </Text>
      </View>
      <View className="-m-0.5 flex-row flex-wrap">
        {series.shots.map((entry, shot) => {
          const isWrong =
            entry && findShotFault(entry, { discipline, scoring });
          const text =
            entry && formatShot(format, entry, isWrong ? 'whole' : scoring);

          return (
            <Tappable
              key={shot}
              aria-label={t('keypad.cell', {
                series: at + 1,
                shot: shot + 1,
                value: text ?? t('keypad.emptyCell')
              })}
              className="p-0.5"
              style={{ width: '19.99%' }}
              onPress={() =>
                store.setState({
                  cursor: { series: at, shot },
                  followedSeries: null
                })
              }
            >
              <View
                className={classes(
                  'min-h-11 items-center justify-center rounded-sm border-2',
                  entry ? 'bg-selected' : 'bg-fill',
                  isWrong && 'bg-danger-tint',
                  shot === current ? 'border-primary' : 'border-transparent'
                )}
              >
                <Text
                  variant="subhead"
                  weight="semibold"
                  tone={isWrong ? 'danger' : entry?.isX ? 'accent' : 'ink'}
                  numeric
                  maxFontSizeMultiplier={1.3}
                >
                  {text}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}
