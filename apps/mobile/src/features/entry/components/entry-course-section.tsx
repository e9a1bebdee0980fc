import { getUsualCourse } from '@shooting/domain/entry/entry-course';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SelectRow } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useEntry, useEntryActions } from '@/features/entry/hooks/use-entry';
import {
  useEntryCourse,
  useSeriesInUse
} from '@/features/entry/hooks/use-entry-course';
import { useDisciplineNames } from '@/lib/discipline-names';

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

function StepperRow({ label, value, min = 1, max, onChange }: StepperProps) {
  const { t } = useTranslation('sessions');

  return (
    <ListRow
      title={label}
      className="py-1 pr-1"
      trailing={
        <View className="flex-row items-center">
          <IconButton
            repeats
            icon={Minus}
            label={t('form.fewer', { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text
            weight="semibold"
            numeric
            aria-live="polite"
            className="min-w-8 text-center"
          >
            {value}
          </Text>
          <IconButton
            repeats
            icon={Plus}
            label={t('form.more', { label })}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

export function EntryCourseSection() {
  const { t } = useTranslation('sessions');
  const names = useDisciplineNames();
  const { changeScores } = useEntryActions();
  const course = useEntryCourse();
  const seriesInUse = useSeriesInUse();
  const scoring = useEntry(state => state.draft.scores.scoring);
  const { stages, maxRing, isByCard } = course.discipline;

  return (
    <Section title={t('form.course')}>
      <RowGroup>
        {stages.length > 1 && (
          <SelectRow
            label={t('form.stage')}
            options={[
              { value: null, label: t('form.allStages') },
              ...stages.map((stage, value) => ({
                value,
                label: names.stage(stage)
              }))
            ]}
            value={course.stage}
            onChange={stage =>
              course.change(getUsualCourse(course.discipline, stage))
            }
          />
        )}
        <StepperRow
          label={t(isByCard ? 'form.cardCount' : 'form.seriesCount')}
          value={course.seriesCount}
          min={Math.max(1, seriesInUse)}
          max={course.mostSeries}
          onChange={seriesCount => course.change({ seriesCount })}
        />
        <StepperRow
          label={t(isByCard ? 'form.shotsPerCard' : 'form.shotsPerSeries')}
          value={course.shotsPerSeries}
          max={course.mostShotsPerSeries}
          onChange={shotsPerSeries => course.change({ shotsPerSeries })}
        />
        {(maxRing === 10 || scoring === 'decimal') && (
          <SwitchRow
            label={t('form.decimals')}
            value={scoring === 'decimal'}
            onChange={on => changeScores({ scoring: on ? 'decimal' : 'whole' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
