import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenTitle } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyView } from '@/components/ui/states';
import { WorkProgress } from '@/components/ui/work-progress';
import { CardConfirmation } from '@/features/import/components/card-confirmation';
import { RangeCardRow } from '@/features/import/components/range-card-row';
import { usePickedCard } from '@/features/import/hooks/use-picked-card';
import { useRangeFile } from '@/features/import/hooks/use-range-file';

export function RangeFileScreen() {
  const { t } = useTranslation('sessions');
  const {
    file,
    cards,
    refusal,
    query,
    setQuery,
    choose,
    busy,
    progress,
    cancel
  } = useRangeFile();
  const [picked, setPicked] = usePickedCard();
  const notice = refusal !== undefined && progress === null && (
    <Notice tone="danger" title={t('import.failed')} message={refusal} />
  );
  const footer =
    progress === null ? (
      <Button
        icon={FileUp}
        variant={file ? 'secondary' : 'primary'}
        label={t(file ? 'import.chooseAnother' : 'import.choose')}
        busy={busy}
        onPress={choose}
      />
    ) : (
      <WorkProgress
        label={t('import.reading')}
        share={progress}
        onCancel={cancel}
      />
    );

  if (picked) {
    return (
      <CardConfirmation listed={picked} onCancel={() => setPicked(undefined)} />
    );
  }

  if (!file) {
    return (
      <Screen footer={footer}>
        {notice}
        <EmptyView
          icon={FileUp}
          title={t('import.introTitle')}
          message={t('import.intro')}
        />
      </Screen>
    );
  }

  return (
    <Screen scroll={false} footer={footer}>
      <VirtualList
        data={cards}
        keyExtractor={({ card }) => `${card.startNumber} ${card.key}`}
        header={
          <>
            {notice}
            <ScreenTitle
              title={t('import.pickCard')}
              subtitle={t('import.cards', {
                count: file.cards.length,
                name: file.name
              })}
            />
            <SearchField
              label={t('import.search')}
              value={query}
              onChange={setQuery}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyView icon={Search} title={t('import.noCard')} />
        }
        renderItem={({ item }) => (
          <RangeCardRow {...item} onPress={() => setPicked(item)} />
        )}
      />
    </Screen>
  );
}
