import type { DisciplineCode } from '@shooting/domain/disciplines/disciplines';
import {
  getResults,
  shotDisciplines
} from '@shooting/domain/progress/progress';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { EmptyView } from '@/components/ui/states';
import { HeatMapSection } from '@/features/progress/components/heat-map-section';
import { LevelCard } from '@/features/progress/components/level-card';
import { RecordsSection } from '@/features/progress/components/records-section';
import { TrendsSection } from '@/features/progress/components/trends-section';
import {
  useLeadingDiscipline,
  useProgress
} from '@/features/progress/hooks/use-progress';
import { useAppNavigation } from '@/lib/use-app-navigation';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const progress = useProgress();
  const leading = useLeadingDiscipline();
  const [chosen, setChosen] = useState<DisciplineCode>();
  const disciplines = shotDisciplines(progress, leading);
  const options = useDisciplineChoices(disciplines);
  const discipline = disciplines.find(code => code === chosen) ?? leading;
  const results = getResults(progress, discipline);

  return (
    <Screen title={t('route.progress')}>
      <View className="gap-4">
        {options.length > 1 && (
          <ChipRow
            label={t('word.discipline')}
            options={options}
            value={discipline}
            onChange={setChosen}
          />
        )}
        <LevelCard discipline={discipline} />
      </View>
      {results.count > 0 ? (
        <>
          <RecordsSection results={results} />
          <TrendsSection discipline={discipline} results={results} />
          <HeatMapSection
            key={discipline}
            discipline={discipline}
            disciplines={disciplines}
          />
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
