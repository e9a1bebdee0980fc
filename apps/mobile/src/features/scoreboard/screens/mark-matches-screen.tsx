import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { RecordList } from '@/components/records/record-list';
import { FormFooter } from '@/components/ui/form-footer';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMatchesForm } from '@/features/scoreboard/hooks/use-mark-match';
import { SessionRow } from '@/features/sessions';

export function MarkMatchesScreen() {
  const { t } = useTranslation('scoreboard');
  const { sessions, form, toggle, cancel } = useMatchesForm();
  const { marks } = form.draft;

  return (
    <Screen
      scroll={false}
      footer={
        <FormFooter onCancel={cancel} onSave={form.submit} busy={form.busy} />
      }
    >
      <RecordList
        items={sessions}
        header={
          sessions.length > 0 && (
            <Text tone="muted" className="pb-3">
              {t('matches.hint')}
            </Text>
          )
        }
        empty={{
          icon: Trophy,
          title: t('matches.emptyTitle'),
          message: t('matches.emptyMessage')
        }}
      >
        {summary => {
          const isMatch = marks[summary.id] ?? summary.isMatch;

          return (
            <SessionRow
              summary={summary}
              role="checkbox"
              aria-checked={isMatch}
              chevron={false}
              leading={
                <Icon
                  icon={isMatch ? SquareCheck : Square}
                  size={24}
                  tone={isMatch ? 'accent' : 'muted'}
                />
              }
              onPress={() => toggle(summary)}
            />
          );
        }}
      </RecordList>
    </Screen>
  );
}
