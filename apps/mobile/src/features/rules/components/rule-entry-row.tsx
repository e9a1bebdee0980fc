import type {
  RulesEntry,
  RulesLanguage
} from '@shooting/domain/rules/rules-document';
import { highlight } from '@shooting/domain/rules/search';
import { Text as Span, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { FONT_FAMILY } from '@/theme/fonts';
import { useColors } from '@/theme/use-theme';

interface Props {
  entry: RulesEntry;
  language: RulesLanguage;
  /** Named before the reference, where rows of both documents mix. */
  source?: string;
  terms?: readonly string[];
}

/** A line must not end between a figure and its unit. */
const BEFORE_UNIT = /(\d) (?=(k?g|[cm]?m|s|min|J)[ .,;:)]|[€%×])/g;

export function RuleEntryRow({ entry, language, source, terms = [] }: Props) {
  const colors = useColors();
  const [title, text] = entry[language];
  const mark = {
    color: colors.ink,
    backgroundColor: colors.selectedLine,
    fontFamily: FONT_FAMILY.semibold
  };
  const marked = (words: string) =>
    highlight(words.replace(BEFORE_UNIT, '$1\u00A0'), terms, language).map(
      (run, at) =>
        run.isMatch ? (
          <Span key={at} testID="rules-match" style={mark}>
            {run.text}
          </Span>
        ) : (
          run.text
        )
    );

  return (
    <View
      accessibilityLanguage={language}
      className="gap-1.5 border-b border-line py-4"
    >
      <Text weight="semibold" headingLevel={2}>
        {marked(title)}
      </Text>
      <Text selectable tone="soft" style={{ lineHeight: 22 }}>
        {marked(text)}
      </Text>
      <Text variant="caption" tone="muted">
        {source !== undefined && `${source} · `}
        {marked(entry.reference)}
      </Text>
    </View>
  );
}
