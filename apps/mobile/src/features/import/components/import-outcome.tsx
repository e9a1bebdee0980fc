import type { ImportResult } from '@shooting/files/import/save-import';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Merge from 'lucide-react-native/icons/merge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { formatTotal } from '@/features/analysis';
import { TickRow } from '@/features/import/components/tick-row';
import { useImportDuplicates } from '@/features/import/hooks/use-import-duplicates';
import { useImportedSessions } from '@/features/import/hooks/use-imported-sessions';
import { useUndoImport } from '@/features/import/hooks/use-past-imports';
import { listCounts } from '@/features/import/import-words.utils';
import { RowScore, SessionRow } from '@/features/sessions';
import { useDisciplineNames } from '@/lib/discipline-names';
import { useFormat } from '@/lib/format/use-format';
import { useAppNavigation } from '@/lib/use-app-navigation';

function DuplicatesSection({ sessionIds }: Pick<ImportResult, 'sessionIds'>) {
  const { t } = useTranslation('imports');
  const names = useDisciplineNames();
  const format = useFormat();
  const { duplicates, mergeCount, busy, isTicked, toggle, settle } =
    useImportDuplicates(sessionIds);

  return (
    duplicates.length > 0 && (
      <Section title={t('duplicates.title', { count: duplicates.length })}>
        <Text variant="small" tone="muted">
          {t('duplicates.explanation')}
        </Text>
        <FoldedRows items={duplicates}>
          {pair => (
            <TickRow
              key={pair.kept.id}
              title={names.session(pair.kept)}
              detail={format.day(pair.kept.day)}
              trailing={
                <RowScore
                  total={formatTotal(
                    format,
                    pair.kept.total ?? 0,
                    pair.kept.scoring
                  )}
                  innerTens={null}
                />
              }
              isTicked={isTicked(pair)}
              onPress={() => toggle(pair)}
            />
          )}
        </FoldedRows>
        <Button
          variant="secondary"
          icon={mergeCount > 0 ? Merge : undefined}
          label={
            mergeCount > 0
              ? t('duplicates.merge', { count: mergeCount })
              : t('duplicates.keepApart')
          }
          busy={busy}
          onPress={settle}
        />
      </Section>
    )
  );
}

export function ImportOutcome({
  result,
  onRestart
}: {
  result: ImportResult;
  onRestart: () => void;
}) {
  const { t } = useTranslation('imports');
  const navigation = useAppNavigation();
  const sessions = useImportedSessions(result.sessionIds);
  const { undo, undoing } = useUndoImport(onRestart);
  const counts = listCounts(t, result);
  const { known, deleted } = result.skipped;
  const lines = [
    counts,
    known > 0 && t('outcome.known', { count: known }),
    deleted > 0 && t('outcome.deleted', { count: deleted })
  ];

  return (
    <Screen
      footer={
        <SideBySide>
          <Button
            variant="secondary"
            label={t('outcome.more')}
            onPress={onRestart}
          />
          <Button
            label={t('outcome.done')}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen:
                  result.added.purchases && sessions.length === 0
                    ? 'Gear'
                    : 'Sessions'
              })
            }
          />
        </SideBySide>
      }
    >
      <Notice
        testID="import-outcome"
        icon={counts ? CircleCheck : undefined}
        tone={counts ? 'success' : 'info'}
        title={t(counts ? 'outcome.imported' : 'outcome.nothingNew')}
        message={lines.filter(Boolean).join('\n') || t('outcome.nothingTicked')}
      />
      <DuplicatesSection sessionIds={result.sessionIds} />
      {sessions.length > 0 && (
        <Section title={t('sheet.kind.sessions')}>
          <FoldedRows items={sessions}>
            {summary => (
              <SessionRow
                key={summary.id}
                summary={summary}
                onPress={() =>
                  navigation.navigate('SessionDetail', { id: summary.id })
                }
              />
            )}
          </FoldedRows>
        </Section>
      )}
      {counts !== '' && (
        <Button
          variant="ghost"
          icon={Undo2}
          label={t('undo.this')}
          busy={undoing !== undefined}
          onPress={() => undo(result)}
        />
      )}
    </Screen>
  );
}
