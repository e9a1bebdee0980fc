import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { GoalCard } from '@/features/progress/components/goal-card';
import { useGoals } from '@/features/progress/hooks/use-goals';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function GoalsScreen() {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const standings = useGoals();
  const add = {
    label: t('goals.add'),
    icon: Plus,
    onPress: () => navigation.navigate('GoalForm')
  };

  return standings.length === 0 ? (
    <Screen>
      <EmptyView
        icon={Flag}
        title={t('goals.none')}
        message={t('goals.noneHint')}
        action={add}
      />
    </Screen>
  ) : (
    <Screen className="gap-3" footer={<Button {...add} />}>
      {standings.map(standing => (
        <GoalCard
          key={standing.goal.id}
          standing={standing}
          onPress={() =>
            navigation.navigate('GoalForm', { id: standing.goal.id })
          }
        />
      ))}
      <Text variant="small" tone="muted">
        {t('goals.basis')}
      </Text>
    </Screen>
  );
}
