import {
  listEntered,
  getStageFace
} from '@shooting/domain/entry/session-draft';
import { shotAt } from '@shooting/domain/entry/shot-entry';
import { sumShots } from '@shooting/domain/scoring/totals';
import { sumBy } from 'es-toolkit/math';
import Eraser from 'lucide-react-native/icons/eraser';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatInnerTens, formatTotal } from '@/features/analysis';
import { EntryKeypad } from '@/features/entry/components/entry-keypad';
import { EntryTargetPad } from '@/features/entry/components/entry-target-pad';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import { useFormat } from '@/lib/format/use-format';

function RunningTotal() {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { series, scoring, discipline } = useEntry(state => state.draft.scores);
  const hasCursor = useEntry(state => state.cursor !== null);
  const entered = series.flatMap(listEntered);
  const planned = sumBy(series, ({ shots }) => shots.length);
  const innerTens = entered.filter(shot => shot.isX).length;
  const total = formatTotal(format, sumShots(entered, scoring), scoring);
  const progress = hasCursor
    ? t('keypad.progress', { entered: entered.length, planned })
    : t('keypad.complete');

  useAnnouncement([total, progress]);

  return (
    <View accessible aria-live="polite" className="flex-1">
      <View className="flex-row items-baseline gap-2">
        <Text variant="heading" numeric testID="running-total">
          {total}
        </Text>
        {innerTens > 0 && (
          <Text weight="semibold" tone="accent" numeric>
            {formatInnerTens(innerTens, discipline.maxRing)}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="muted" numeric>
        {progress}
      </Text>
    </View>
  );
}

function Corrections() {
  const { t } = useTranslation('sessions');
  const { put, undo } = useEntryActions();
  const canUndo = useEntry(
    state => state.history.length > 0 || state.ringKey !== null
  );
  const canErase = useEntry(
    ({ cursor, draft }) =>
      cursor !== null && shotAt(draft.scores.series, cursor) !== null
  );

  return (
    <>
      {canErase && (
        <IconButton
          icon={Eraser}
          repeats
          label={t('keypad.erase')}
          onPress={() => put(null)}
        />
      )}
      <IconButton
        variant="secondary"
        icon={Undo2}
        repeats
        label={t('keypad.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
    </>
  );
}

/** The foot of the form: the running total, and the keys or the target. */
export function EntryPad() {
  const { t } = useTranslation('sessions');
  const { store } = useEntryActions();
  const at = useEntry(
    ({ cursor, draft }) => cursor?.series ?? draft.scores.series.length - 1
  );
  const face = useEntry(({ draft: { scores } }) =>
    getStageFace(scores.discipline, scores.series[at]?.stage ?? 0)
  );
  const usesTarget = useEntry(state => state.input === 'target');

  return (
    <View className="gap-2">
      <View className="-mt-1 flex-row items-center gap-2">
        <RunningTotal />
        <Corrections />
        {face && (
          <IconButton
            variant="secondary"
            icon={usesTarget ? Grid3x3 : Target}
            label={t(usesTarget ? 'keypad.useKeys' : 'keypad.useTarget')}
            onPress={() =>
              store.setState({ input: usesTarget ? 'keys' : 'target' })
            }
          />
        )}
      </View>
      {face && usesTarget ? (
        <EntryTargetPad face={face} at={at} />
      ) : (
        <EntryKeypad face={face} />
      )}
    </View>
  );
}
