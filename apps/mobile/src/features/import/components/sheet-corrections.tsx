import type { Correction } from '@shooting/files/import/corrections/find-corrections';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { FoldedRows } from '@/components/ui/folded-rows';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SheetRow } from '@/features/import/components/sheet-row';
import type {
  SheetPreviews,
  SheetRow as Row
} from '@/features/import/hooks/use-sheet-previews';
import { joinFacts } from '@/lib/format/join-facts';
import { useFormat } from '@/lib/format/use-format';

/** These only follow other fields. */
const UNSHOWN_FIELDS = ['cards', 'day', 'ownDiscipline'];

interface Props {
  changed: [Row, Correction][];
  at: number;
  previews: SheetPreviews;
}

/** Asks of each changed row whether it corrects what an earlier import brought. */
export function SheetCorrections({ changed, at, previews }: Props) {
  const { t } = useTranslation(['imports', 'changes']);
  const format = useFormat();
  const nameFields = (fields: string[]) =>
    uniq(
      fields
        .filter(field => !UNSHOWN_FIELDS.includes(field))
        .map(field =>
          t(`changes:field.${field}`, {
            defaultValue: t('changes:otherDetail')
          })
        )
    ).join(', ');

  return (
    changed.length > 0 && (
      <Section title={t('correction.title', { count: changed.length })}>
        <Text variant="small" tone="muted">
          {t('correction.explanation')}
        </Text>
        <FoldedRows items={changed}>
          {([row, { stored, fields }], place) => {
            const isTicked = previews.isCorrecting(at, row);
            const outcome = row.presence === 'new' ? 'adds' : 'keeps';
            const names = nameFields(fields);

            return (
              <SheetRow
                key={place}
                row={row}
                isTicked={isTicked}
                onPress={() => previews.toggleCorrection(at, row)}
              >
                <Text variant="small">
                  {t(`correction.${isTicked ? 'corrects' : outcome}`, {
                    stored: joinFacts(
                      stored.amount !== null && format.editable(stored.amount),
                      format.day(stored.day)
                    )
                  })}
                </Text>
                {names !== '' && (
                  <Text variant="small" tone="muted">
                    {t('correction.fields', { names })}
                  </Text>
                )}
              </SheetRow>
            );
          }}
        </FoldedRows>
      </Section>
    )
  );
}
