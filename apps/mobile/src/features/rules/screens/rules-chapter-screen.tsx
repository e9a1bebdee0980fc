import { RULES_DOCUMENTS } from '@shooting/domain/rules/documents';
import { View } from 'react-native';
import { Screen } from '@/components/ui/screen';
import { RuleEntryRow } from '@/features/rules/components/rule-entry-row';
import { RulesHeading } from '@/features/rules/components/rules-heading';
import { RulesSourceSection } from '@/features/rules/components/rules-source-section';
import { useRulesLanguage } from '@/features/rules/hooks/use-rules-language';
import { RulesScreen } from '@/features/rules/screens/rules-screen';
import { useHeaderTitle } from '@/lib/use-app-navigation';

export function RulesChapterScreen({ id }: { id: string }) {
  const language = useRulesLanguage();
  const found = RULES_DOCUMENTS.flatMap(document =>
    document.chapters.map(chapter => ({ document, chapter }))
  ).find(({ chapter }) => chapter.id === id);

  useHeaderTitle(found?.document.title[language]);

  if (!found) {
    return <RulesScreen />;
  }

  const { document, chapter } = found;

  return (
    <Screen>
      <View>
        <RulesHeading title={chapter.title} document={document} level={1} />
        {chapter.entries.map(entry => (
          <RuleEntryRow key={entry.en[0]} entry={entry} language={language} />
        ))}
      </View>
      <RulesSourceSection document={document} />
    </Screen>
  );
}
