import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { NoticeLink } from '@/components/ui/notice';
import { useScanDraft } from '@/features/scan/hooks/use-scan-draft';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function UnsavedScanNotice() {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const draft = useScanDraft();

  return (
    draft && (
      <NoticeLink
        icon={ScanLine}
        message={t('unsaved', { count: draft.cards.length })}
        onPress={() => navigation.navigate('Scan')}
      />
    )
  );
}
