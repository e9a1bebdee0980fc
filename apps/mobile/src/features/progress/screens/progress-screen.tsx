import { findResults } from '@shooting/domain/progress/filters';
import { listShotDisciplines } from '@shooting/domain/progress/progress';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { FilterBar } from '@/features/progress/components/filter-bar';
import { HeatMapSection } from '@/features/progress/components/heat-map-section';
import { LevelCard } from '@/features/progress/components/level-card';
import { LostPointsSection } from '@/features/progress/components/lost-points-section';
import { ProgressLinks } from '@/features/progress/components/progress-links';
import { RecordsSection } from '@/features/progress/components/records-section';
import { TrendsSection } from '@/features/progress/components/trends-section';
import {
  useLeadingDiscipline,
  useProgress
} from '@/features/progress/hooks/use-progress';
import {
  useChosenDiscipline,
  useProgressView,
  type ProgressView
} from '@/features/progress/hooks/use-progress-view';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

function FilteredSections({ view }: { view: ProgressView }) {
  const { t } = useTranslation('progress');

  return findResults(view.results, view.filter, 1).length > 0 ? (
    <>
      <RecordsSection view={view} />
      <TrendsSection view={view} />
      <LostPointsSection view={view} />
      <HeatMapSection key={view.code} view={view} />
    </>
  ) : (
    <EmptyView
      framed
      icon={ListFilter}
      tone="neutral"
      title={t('filter.nothing')}
      action={{ label: t('filter.clear'), onPress: view.clear }}
    />
  );
}

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const progress = useProgress();
  const leading = useLeadingDiscipline();
  const { choose } = useChosenDiscipline();
  const options = useDisciplineChoices(listShotDisciplines(progress, leading));
  const view = useProgressView();
  const { code: discipline, results } = view;

  return (
    <Screen title={t('route.progress')}>
      <View className="-mt-2 gap-3">
        {options.length > 1 && (
          <ChipRow
            label={t('word.discipline')}
            options={options}
            value={discipline}
            onChange={choose}
          />
        )}
        <LevelCard discipline={discipline} />
        <ProgressLinks discipline={discipline} />
      </View>
      {results.count > 0 ? (
        <>
          <FilterBar view={view} />
          <FilteredSections view={view} />
        </>
      ) : (
        <EmptyView
          icon={TrendingUp}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('route.newSession'),
            icon: Plus,
            onPress: () => navigation.navigate('SessionForm')
          }}
        />
      )}
    </Screen>
  );
}
