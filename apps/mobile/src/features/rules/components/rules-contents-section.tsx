import { RULES_DOCUMENTS } from '@shooting/domain/rules/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { RulesHeading } from '@/features/rules/components/rules-heading';
import { RulesSourceSection } from '@/features/rules/components/rules-source-section';
import { useRulesLanguage } from '@/features/rules/hooks/use-rules-language';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function RulesContentsSection() {
  const { t } = useTranslation('rules');
  const language = useRulesLanguage();
  const navigation = useAppNavigation();
  const [documentId, setDocumentId] = useState(RULES_DOCUMENTS[0].id);
  const document =
    RULES_DOCUMENTS.find(({ id }) => id === documentId) ?? RULES_DOCUMENTS[0];

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-6 px-4 pt-2 pb-6">
        <Segments
          label={t('document')}
          value={documentId}
          options={RULES_DOCUMENTS.map(({ id }) => ({
            value: id,
            label: t(`tab.${id}`)
          }))}
          onChange={setDocumentId}
        />
        <RulesHeading title={document.title} document={document} level={2} />
        <Section title={t('contents')}>
          <RowGroup>
            {document.chapters.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title[language]}
                onPress={() => navigation.navigate('RulesChapter', { id })}
              />
            ))}
          </RowGroup>
        </Section>
        <RulesSourceSection document={document} />
      </View>
    </ScrollView>
  );
}
