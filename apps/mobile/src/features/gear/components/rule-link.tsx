import type {
  LinkedRuleId,
  RulesEntry
} from '@shooting/domain/rules/rules-document';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { attempt } from '@/lib/actions';

/** Opens a Rules entry over the form, so that nothing typed is left behind. */
export function RuleLink({ id }: { id: LinkedRuleId }) {
  const { t, i18n } = useTranslation('licences');
  const [found, setFound] = useState<{ entry?: RulesEntry; notice: string }>();
  const [isOpen, setIsOpen] = useState(false);
  const language = i18n.language === 'es' ? 'es' : 'en';
  const [title = '', text] = found?.entry?.[language] ?? [];

  async function open() {
    const [, spain] = await loadDocuments();

    setFound({
      entry: spain.chapters
        .flatMap(({ entries }) => entries)
        .find(entry => entry.id === id),
      notice: spain.notice[language]
    });
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="ghost"
        icon={BookOpen}
        label={t(`rule.${id}`)}
        className="-my-3 -ml-2 self-start px-2"
        onPress={() => attempt(open)}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text selectable tone="soft">
          {text}
        </Text>
        <Text variant="small" weight="medium">
          {found?.entry?.reference}
        </Text>
        <Text variant="small" tone="muted">
          {found?.notice}
        </Text>
      </Sheet>
    </>
  );
}

async function loadDocuments() {
  const { RULES_DOCUMENTS } = await import('@shooting/domain/rules/documents');

  return RULES_DOCUMENTS;
}
