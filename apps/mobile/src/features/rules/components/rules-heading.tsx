import type {
  RulesDocument,
  Translated
} from '@shooting/domain/rules/rules-document';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useRulesLanguage } from '@/features/rules/hooks/use-rules-language';

interface Props {
  title: Translated<string>;
  document: RulesDocument;
  level: 1 | 2;
}

/** A title over the edition that it comes from. */
export function RulesHeading({ title, document, level }: Props) {
  const language = useRulesLanguage();

  return (
    <View className="gap-1">
      <Text variant="heading" headingLevel={level}>
        {title[language]}
      </Text>
      <Text variant="small" tone="muted">
        {document.edition[language]}
      </Text>
    </View>
  );
}
