import type { RulesDocument } from '@shooting/domain/rules/rules-document';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRulesLanguage } from '@/features/rules/hooks/use-rules-language';
import { attempt } from '@/lib/actions';

export function RulesSourceSection({ document }: { document: RulesDocument }) {
  const { t } = useTranslation('rules');
  const language = useRulesLanguage();

  return (
    <Section title={t('official')}>
      <Text variant="small" tone="muted">
        {document.notice[language]}
      </Text>
      <RowGroup>
        {document.links.map(({ name, url }) => (
          <ListRow
            key={url}
            role="link"
            title={name}
            detail={url.replace('https://www.', '')}
            chevron={false}
            trailing={<Icon icon={ExternalLink} tone="muted" />}
            onPress={() => attempt(() => Linking.openURL(url))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
