import { getSessionDiscipline } from '@shooting/domain/disciplines/catalogue';
import type { Entity } from '@shooting/domain/schemas/kinds';
import { getSource } from '@shooting/domain/sessions/session-source';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FormFooter } from '@/components/ui/form-footer';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EntryDetailsSection } from '@/features/entry/components/entry-details-section';
import { EntryPad } from '@/features/entry/components/entry-pad';
import { EntryProblemNotice } from '@/features/entry/components/entry-problem-notice';
import { EntryScoresSection } from '@/features/entry/components/entry-scores-section';
import { SumOfTotals } from '@/features/entry/components/entry-totals-section';
import { useIsShortWindow } from '@/features/entry/hooks/use-is-short-window';
import { MissingSession } from '@/features/sessions';
import { EntryContext } from '@/features/entry/hooks/use-entry';
import { useSessionForm } from '@/features/entry/hooks/use-session-form';
import { classes } from '@/lib/classes';
import { useFormat } from '@/lib/format/use-format';
import { useLastSeenRecord } from '@/lib/records/use-last-seen-record';

const PARTS = ['scores', 'details'] as const;

function SessionForm({
  original,
  opensOnGear = false
}: {
  original?: Entity<'sessions'>;
  opensOnGear?: boolean;
}) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { entry, save, cancel, startOver, busy } = useSessionForm(
    original,
    opensOnGear
  );
  const { store } = entry;
  const isLocked =
    original !== undefined && getSource(original) === 'scoreboard';
  // A later release's discipline: its stages and faces would not survive an edit of the scores.
  const needsUpdate =
    original !== undefined && !isLocked && !getSessionDiscipline(original);
  const part = useStore(store, state =>
    isLocked || needsUpdate ? 'details' : state.part
  );
  const method = useStore(store, state => state.draft.scores.method);
  const draftId = useStore(store, state => state.draft.id);
  const restoredDay = useStore(store, state =>
    state.isRestored ? state.draft.day : null
  );
  const isKeepingFailed = useStore(store, state => state.isKeepingFailed);
  const isShort = useIsShortWindow() && method === 'shots';
  const showsScores = part === 'scores';

  return (
    <EntryContext value={entry}>
      <View className="flex-1 bg-page">
        <View className="w-full max-w-page gap-2 self-center px-4 py-2">
          {!isLocked && !needsUpdate && (
            <Segments
              label={t('form.parts')}
              options={PARTS.map(value => ({
                value,
                label: t(`form.${value}`)
              }))}
              value={part}
              onChange={chosen => store.setState({ part: chosen })}
            />
          )}
          {restoredDay !== null && (
            <Notice
              message={t('form.restored', { day: format.day(restoredDay) })}
              actions={[{ label: t('form.startOver'), onPress: startOver }]}
            />
          )}
          {isKeepingFailed && (
            <Notice tone="warning" message={t('form.draftFailed')} />
          )}
        </View>
        <Screen
          key={`${draftId} ${part}`}
          className={classes('pt-1 pb-3', isShort ? 'gap-1' : 'gap-3')}
          footer={
            <>
              <EntryProblemNotice />
              {showsScores && method === 'shots' && <EntryPad />}
              {showsScores && (method === 'series' || method === 'stage') && (
                <SumOfTotals />
              )}
              <FormFooter onCancel={cancel} onSave={save} busy={busy} />
            </>
          }
        >
          {showsScores ? (
            <EntryScoresSection />
          ) : (
            <EntryDetailsSection
              isLocked={isLocked}
              needsUpdate={needsUpdate}
              hasFileDate={original?.capture.via === 'file'}
            />
          )}
        </Screen>
      </View>
    </EntryContext>
  );
}

export function NewSessionScreen() {
  return <SessionForm />;
}

export function EditSessionScreen({
  id,
  part
}: {
  id: string;
  part?: 'details';
}) {
  const original = useLastSeenRecord('sessions', id);

  return original ? (
    <SessionForm
      key={id}
      original={original}
      opensOnGear={part === 'details'}
    />
  ) : (
    <MissingSession />
  );
}
