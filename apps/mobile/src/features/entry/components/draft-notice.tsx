import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { NoticeLink } from '@/components/ui/notice';
import { useUnfinishedDraft } from '@/features/entry/hooks/use-unfinished-draft';
import { useFormat } from '@/lib/format/use-format';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function DraftNotice() {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const navigation = useAppNavigation();
  const draft = useUnfinishedDraft();

  return (
    draft && (
      <NoticeLink
        icon={PencilLine}
        message={t('form.unfinished', { day: format.day(draft.day) })}
        onPress={() => navigation.navigate('SessionForm')}
      />
    )
  );
}
