import { RULES_DOCUMENTS } from '@shooting/domain/rules/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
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
        <View className="gap-1">
          <Text variant="heading" headingLevel={2}>
            {document.title[language]}
          </Text>
          <Text variant="small" tone="muted">
            {document.edition[language]}
          </Text>
        </View>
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
