import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SideBySide } from '@/components/ui/side-by-side';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SessionGearFields } from '@/features/gear';
import { EntryCountField } from '@/features/entry/components/entry-count-field';
import { EntryCourseSection } from '@/features/entry/components/entry-course-section';
import {
  useEntry,
  useEntryActions,
  useFieldProblem
} from '@/features/entry/hooks/use-entry';
import { useAppNavigation } from '@/lib/use-app-navigation';

/** `isLocked` is for a scoreboard's session, whose shots this form does not edit. */
export function EntryDetailsSection({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation(['sessions', 'scoreboard']);
  const navigation = useAppNavigation();
  const { change } = useEntryActions();
  const id = useEntry(state => state.draft.id);
  const gear = useEntry(state => state.draft.gear);
  const isMatch = useEntry(state => state.draft.isMatch);
  const notes = useEntry(state => state.draft.notes);
  const isScored = useEntry(state => state.draft.scores.method !== 'unscored');
  const seriesCount = useEntry(state => state.draft.scores.series.length);
  const notesProblem = useFieldProblem(({ field }) => field === 'notes');
  const showsScoring = isScored && !isLocked;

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
