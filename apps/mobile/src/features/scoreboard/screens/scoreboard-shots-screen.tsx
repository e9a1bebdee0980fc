import type { Entity } from '@shooting/domain/schemas/kinds';
import { suitsScoreboard } from '@shooting/domain/scoreboard/exercise-names';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { ErrorView } from '@/components/ui/states';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ShotFlagGrid } from '@/features/scoreboard/components/shot-flag-grid';
import { useSessionLine } from '@/features/scoreboard/hooks/use-session-line';
import {
  useScoreboardSession,
  useShotEditor
} from '@/features/scoreboard/hooks/use-shot-editor';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

function ShotEditor({ stored }: { stored: Entity<'sessions'> }) {
  const { t } = useTranslation('scoreboard');
  const editor = useShotEditor(stored);
  const disciplines = useDisciplineChoices(suitsScoreboard);
  const describeSession = useSessionLine();
  const { form, summary, nameToRemember } = editor;

  return (
    <Screen
      footer={
        <>
          <Text
            weight="medium"
            numeric
            aria-live="polite"
            className="text-center"
          >
            {[
              describeSession(summary, ['total']) || t('edit.nothingScored'),
              t('edit.warmups', { count: summary.warmupShots })
            ].join(' · ')}
          </Text>
          <FormFooter
            onCancel={editor.cancel}
            onSave={form.submit}
            busy={form.busy}
          />
        </>
      }
    >
      <SelectField
        label={t('word.discipline')}
        options={disciplines}
        value={summary.disciplineCode}
        onChange={editor.chooseDiscipline}
      />
      {nameToRemember ? (
        <RowGroup>
          <SwitchRow
            {...form.field('remembers')}
            label={t('edit.remember', { name: nameToRemember })}
          />
        </RowGroup>
      ) : null}
      <TextField
        {...editor.countField}
        label={t('edit.count')}
        hint={t('edit.countHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        {...editor.warmupField}
        label={t('edit.extraWarmups')}
        hint={t('edit.extraWarmupsHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Section title={t('edit.warmupTitle')}>
        <Text variant="small" tone="muted">
          {t('edit.warmupHint')}
        </Text>
        {summary.scoredShots === 0 && summary.warmupShots > 0 && (
          <Button
            variant="secondary"
            label={t('edit.scoreAll')}
            onPress={editor.scoreSighters}
          />
        )}
        <ShotFlagGrid session={editor.session} onToggle={editor.toggle} />
      </Section>
      <Button
        variant="secondary"
        icon={RotateCcw}
        label={t('edit.reset')}
        disabled={!editor.canReset}
        onPress={editor.reset}
      />
    </Screen>
  );
}

export function ScoreboardShotsScreen({ id }: { id: string }) {
  const { t } = useTranslation('scoreboard');
  const session = useScoreboardSession(id);

  return session ? (
    <ShotEditor key={id} stored={session} />
  ) : (
    <Screen>
      <ErrorView
        title={t('edit.missingTitle')}
        message={t('edit.missingMessage')}
      />
    </Screen>
  );
}
