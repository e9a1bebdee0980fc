import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

const KINDS = [
  ['sheets', Table],
  ['cards', FileText],
  ['rangeFiles', Target],
  ['exports', ArchiveRestore]
] as const;

export function FormatsSection() {
  const { t } = useTranslation('imports');

  return (
    <Section title={t('start.title')}>
      <RowGroup>
        {KINDS.map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`start.${kind}.title`)}
            detail={t(`start.${kind}.detail`)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="muted">
        {t('start.privacy')}
      </Text>
    </Section>
  );
}
