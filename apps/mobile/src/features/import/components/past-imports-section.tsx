import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import {
  usePastImports,
  useUndoImport
} from '@/features/import/hooks/use-past-imports';
import { listCounts } from '@/features/import/import-words.utils';
import { useFormat } from '@/lib/format/use-format';

export function PastImportsSection() {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const imports = usePastImports();
  const { undo, undoing } = useUndoImport();

  return (
    imports.length > 0 && (
      <Section title={t('undo.earlier')}>
        <FoldedRows items={imports}>
          {past => (
            <ListRow
              key={past.importedAt}
              testID="past-import"
              title={listCounts(t, past)}
              detail={format.dateTime(past.importedAt)}
              trailing={
                <Button
                  variant="secondary"
                  label={t('action.undo')}
                  busy={undoing === past.importedAt}
                  onPress={() => undo(past)}
                />
              }
            />
          )}
        </FoldedRows>
      </Section>
    )
  );
}
