import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SideBySide } from '@/components/ui/side-by-side';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useEntrySetup } from '@/features/entry/hooks/use-entry-setup';
import { SessionGearFields } from '@/features/gear';
import { EntryCountField } from '@/features/entry/components/entry-count-field';
import { EntryCourseSection } from '@/features/entry/components/entry-course-section';
import { EntryMatchSection } from '@/features/entry/components/entry-match-section';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useToday } from '@/lib/use-today';

/** `isLocked` is for a scoreboard's session, whose shots this form does not edit. */
export function EntryDetailsSection({
  isLocked,
  needsUpdate,
  hasFileDate
}: {
  isLocked: boolean;
  needsUpdate: boolean;
  hasFileDate: boolean;
}) {
  const { t } = useTranslation(['sessions', 'scoreboard']);
  const navigation = useAppNavigation();
  const { change } = useEntryActions();
  const id = useEntry(state => state.draft.id);
  const gear = useEntry(state => state.draft.gear);
  const isMatch = useEntry(state => state.draft.isMatch);
  const notes = useEntry(state => state.draft.notes);
  const seriesCount = useEntry(state => state.draft.scores.series.length);
  const isScored = useEntry(
    state => !['unscored', 'dry-fire'].includes(state.draft.scores.method)
  );
  const notesProblem = useFieldProblem(({ field }) => field === 'notes');
  const { day } = useEntrySetup();
  const today = useToday();
  const showsScoring = isScored && !isLocked && !needsUpdate;

  return (
    <View className="gap-5">
      {isLocked && (
        <Notice
          message={t('form.locked')}
          actions={[
            {
              label: t('scoreboard:edit.title'),
              onPress: () => navigation.navigate('ScoreboardShots', { id })
            }
          ]}
        />
      )}
      {needsUpdate && <Notice message={t('form.needsUpdate')} />}
      {(hasFileDate || needsUpdate) && (
        <DateField {...day} label={t('word.date')} max={today} />
      )}
      {showsScoring && (
        <View className="gap-2">
          <SideBySide stacks>
            <EntryCountField name="warmupShots" label={t('form.warmupShots')} />
            <EntryCountField
              name="unscoredRounds"
              label={t('form.unscoredRounds')}
            />
          </SideBySide>
          <Text variant="small" tone="muted">
            {t('form.countsHint')}
          </Text>
        </View>
      )}
      <SessionGearFields
        value={gear}
        seriesCount={isScored ? seriesCount : 0}
        onChange={chosen => change({ gear: chosen }, { isGearChosen: true })}
      />
      <RowGroup>
        <SwitchRow
          label={t('form.isMatch')}
          value={isMatch}
          onChange={value => change({ isMatch: value })}
        />
      </RowGroup>
      {isMatch && <EntryMatchSection />}
      {showsScoring && <EntryCourseSection />}
      <TextField
        {...notesProblem}
        label={t('word.notes')}
        multiline
        value={notes}
        onChange={text => change({ notes: text })}
      />
    </View>
  );
}
