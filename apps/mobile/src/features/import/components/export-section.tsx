import { countBy } from 'es-toolkit/array';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { listCounts } from '@/features/import/import-words.utils';
import type { ListedExport } from '@/features/import/import.types';
import { useFormat } from '@/lib/format/use-format';

interface Props {
  listed: ListedExport;
  restoresDeleted: { value: boolean; onChange: (value: boolean) => void };
}

export function ExportSection({ listed, restoresDeleted }: Props) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { fileName, exportedAt, records, invalidCount } = listed;
  const added = countBy(
    records.filter(({ presence }) => presence === 'new'),
    ({ kind }) => kind
  );
  const { known = 0, deleted = 0 } = countBy(
    records.filter(({ kind }) => kind !== 'settings'),
    ({ presence }) => presence
  );

  return (
    <Section
      title={
        exportedAt
          ? t('export.title', { date: format.date(Date.parse(exportedAt)) })
          : fileName
      }
    >
      <RowGroup>
        <ListRow
          icon={ArchiveRestore}
          title={listCounts(t, { added }) || t('outcome.nothingNew')}
          detail={
            known > 0 ? t('export.known', { count: known }) : t('export.adds')
          }
        />
        {deleted > 0 && (
          <SwitchRow
            {...restoresDeleted}
            label={t('export.restoreDeleted')}
            detail={t('export.deleted', { count: deleted })}
          />
        )}
      </RowGroup>
      {invalidCount > 0 && (
        <Notice
          tone="warning"
          message={t('export.invalid', { count: invalidCount })}
        />
      )}
    </Section>
  );
}
