import FileUp from 'lucide-react-native/icons/file-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button, IconButton } from '@/components/ui/button';
import { Screen, ScreenTitle } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyView, LoadingView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SessionFilterChips } from '@/features/sessions/components/session-filter-chips';
import { SessionRow } from '@/features/sessions/components/session-row';
import { usePullToSync } from '@/features/sessions/hooks/use-pull-to-sync';
import { useSessionFilter } from '@/features/sessions/hooks/use-session-filter';
import { SyncStatusBanner } from '@/features/sync';
import { useFormat } from '@/lib/format/use-format';
import { useIsDownloading } from '@/lib/records/use-is-downloading';
import { useAppNavigation } from '@/lib/use-app-navigation';

const getMonth = (day: string | undefined) => day?.slice(0, 7);

export function SessionsScreen() {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const navigation = useAppNavigation();
  const filter = useSessionFilter();
  const isDownloading = useIsDownloading();
  const pull = usePullToSync();
  const { sessions, hasSessions } = filter;
  const create = {
    label: t('route.newSession'),
    icon: Plus,
    onPress: () => navigation.navigate('SessionForm')
  };
  const importFile = {
    icon: FileUp,
    onPress: () => navigation.navigate('Import')
  };
  const importButton = (
    <Button
      {...importFile}
      label={t('import.short')}
      variant="ghost"
      className="ml-auto px-0"
    />
  );
  const offersSearch =
    filter.hasText || filter.hasMatches || filter.query.text !== '';

  return (
    <Screen scroll={false}>
      <VirtualList
        {...pull}
        testID="session-list"
        data={sessions}
        keyExtractor={({ id }) => id}
        header={
          <>
            <ScreenTitle
              title={t('route.sessions')}
              subtitle={
                hasSessions
                  ? t('list.count', {
                      count: sessions.length,
                      number: format.number(sessions.length)
                    })
                  : undefined
              }
              action={
                hasSessions && <IconButton {...create} variant="primary" />
              }
            />
            <SyncStatusBanner />
            {offersSearch && (
              <View className="flex-row flex-wrap items-center gap-x-4">
                <View className="min-w-[55%] flex-1">
                  <SearchField
                    label={t('action.search')}
                    value={filter.query.text}
                    onChange={text => filter.change({ text })}
                  />
                </View>
                {importButton}
              </View>
            )}
            {hasSessions && (
              <View className="flex-row flex-wrap items-center gap-x-2">
                <SessionFilterChips filter={filter} />
                {!offersSearch && importButton}
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          isDownloading ? (
            <LoadingView />
          ) : hasSessions ? (
            <EmptyView
              icon={ListFilter}
              title={t('list.noMatch')}
              action={{ label: t('list.clearFilters'), onPress: filter.clear }}
            />
          ) : (
            <EmptyView
              icon={Target}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={create}
            >
              <Button
                {...importFile}
                label={t('import.title')}
                variant="ghost"
              />
            </EmptyView>
          )
        }
        renderItem={({ item, index }) => (
          <View>
            {getMonth(item.day) !== getMonth(sessions[index - 1]?.day) && (
              <Text
                variant="label"
                tone="muted"
                headingLevel={2}
                className={index > 0 ? 'pt-6' : 'pt-1'}
              >
                {format.month(item.day)}
              </Text>
            )}
            <SessionRow
              summary={item}
              onPress={() =>
                navigation.navigate('SessionDetail', { id: item.id })
              }
            />
          </View>
        )}
      />
    </Screen>
  );
}
