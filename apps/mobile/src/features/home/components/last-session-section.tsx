import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { EmptyView, LoadingView } from '@/components/ui/states';
import { useLastSession } from '@/features/home/hooks/use-last-session';
import { SessionRow } from '@/features/sessions';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function LastSessionSection() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { summary, isAwaited } = useLastSession();

  if (summary) {
    return (
      <Section
        title={t('lastSession')}
        action={{
          label: t('action.seeAll'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Sessions' })
        }}
      >
        <RowGroup>
          <SessionRow
            summary={summary}
            onPress={() =>
              navigation.navigate('SessionDetail', { id: summary.id })
            }
          />
        </RowGroup>
      </Section>
    );
  }

  return isAwaited ? (
    <LoadingView />
  ) : (
    <EmptyView
      framed
      icon={Target}
      title={t('empty.title')}
      message={t('empty.message')}
      className="gap-3 py-6"
    >
      <View className="w-full max-w-form gap-3">
        <Button
          variant="secondary"
          icon={Link}
          label={t('empty.link')}
          onPress={() => navigation.navigate('Scoreboard')}
        />
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('offer', { ns: 'imports' })}
          onPress={() => navigation.navigate('Import')}
        />
      </View>
    </EmptyView>
  );
}
