import { nextEmptyCell } from '@shooting/domain/entry/shot-entry';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/screen';
import { EntryPad } from '@/features/entry/components/entry-pad';
import { EntrySeriesCard } from '@/features/entry/components/entry-series-card';
import { EntryContext } from '@/features/entry/hooks/use-entry';
import type { TimerSheet } from '@/features/entry/hooks/use-timer-sheet';

interface Props {
  sheet: TimerSheet;
  /** The series to begin at, counted from 0. */
  from: number;
  /** How many series have been fired. No key reaches a later one. */
  fired: number;
  /** Goes under the keypad. */
  children: ReactNode;
}

export function TimerSheetView({
  sheet: { entry },
  from,
  fired,
  children
}: Props) {
  const { store } = entry;
  const isPastFired = useStore(
    store,
    ({ cursor }) => cursor !== null && cursor.series >= fired
  );

  useEffect(() => {
    const cursor = nextEmptyCell(
      store.getState().draft.scores.series.slice(0, fired),
      { series: from, shot: 0 }
    );

    store.setState({ cursor, followedSeries: cursor?.series ?? from });
  }, [store, from, fired, isPastFired]);

  return (
    <EntryContext value={entry}>
      <Screen
        className="gap-3 py-3"
        footer={
          <>
            <EntryPad />
            {children}
          </>
        }
      >
        {Array.from({ length: fired }, (_, at) => (
          <EntrySeriesCard key={at} at={at} />
        ))}
      </Screen>
    </EntryContext>
  );
}
