import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { RulesContentsSection } from '@/features/rules/components/rules-contents-section';
import { RulesResultsSection } from '@/features/rules/components/rules-results-section';

export function RulesScreen() {
  const { t } = useTranslation('rules');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  return (
    <Screen scroll={false}>
      <View className="px-4 pt-4 pb-2">
        <SearchField label={t('search')} value={typed} onChange={setTyped} />
      </View>
      {query === '' ? (
        <RulesContentsSection />
      ) : (
        <RulesResultsSection query={query} />
      )}
    </Screen>
  );
}
