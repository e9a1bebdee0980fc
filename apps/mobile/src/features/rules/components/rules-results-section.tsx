import { searchRules } from '@shooting/domain/rules/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RuleEntryRow } from '@/features/rules/components/rule-entry-row';
import { useRulesLanguage } from '@/features/rules/hooks/use-rules-language';

export function RulesResultsSection({ query }: { query: string }) {
  const { t } = useTranslation('rules');
  const language = useRulesLanguage();
  const hits = searchRules(query, language);

  return hits.length === 0 ? (
    <EmptyView
      icon={SearchX}
      title={t('noResults.title')}
      message={t('noResults.message')}
    />
  ) : (
    <VirtualList
      // A new search starts at its best match.
      key={query}
      data={hits}
      // The rows hold no control, so a keyboard could not scroll them.
      tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined}
      keyboardDismissMode="on-drag"
      keyExtractor={({ entry }) => entry.en[0]}
      ListHeaderComponent={
        <Text variant="caption" tone="muted" aria-live="polite">
          {t('results', { count: hits.length })}
        </Text>
      }
      renderItem={({ item }) => (
        <RuleEntryRow
          entry={item.entry}
          language={item.language}
          source={item.document.title[language]}
          terms={item.terms}
        />
      )}
    />
  );
}
