import { SESSION_KINDS } from '@shooting/domain/progress/filters';
import { ChipScroller } from '@/components/ui/chip';
import { FilterChip } from '@/components/ui/filter-chip';
import { useGearText } from '@/features/gear';
import { PeriodChip } from '@/features/progress/components/period-chip';
import type { ProgressView } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import type { FilterChoices } from '@/features/progress/progress-choices.store';

interface Props {
  view: ProgressView;
  /** The filters that the screen does not use. */
  without?: readonly (keyof FilterChoices)[];
  /** For a screen whose figures are all of one course, which the chip then names. */
  hasOneCourse?: boolean;
}

/** Offers only the filters that can change something. */
export function FilterBar({ view, without = [], hasOneCourse }: Props) {
  const { t, words } = useProgressWords();
  const { firearmName } = useGearText();
  const { filter, options, change } = view;

  return (
    <ChipScroller className="-my-1">
      {!without.includes('period') && (
        <PeriodChip
          view={view}
          label={t('period.title')}
          value={view.choices.period}
          onChange={period => change({ period })}
        />
      )}
      {(options.courses.length > 1 || hasOneCourse) && (
        <FilterChip
          label={t('filter.course')}
          allLabel={
            hasOneCourse
              ? filter.course
                ? t('filter.usualCourse')
                : words.course(view.course)
              : t('filter.allCourses')
          }
          value={filter.course?.key}
          options={options.courses.map(course => ({
            value: course.key,
            label: words.course(course)
          }))}
          onChange={course => change({ course: course ?? undefined })}
        />
      )}
      {!without.includes('kind') &&
        (options.hasMatches || filter.kind !== null) && (
          <FilterChip
            label={t('filter.kind')}
            allLabel={t('filter.allKinds')}
            value={filter.kind}
            options={SESSION_KINDS.map(value => ({
              value,
              label: t(`filter.${value}`)
            }))}
            onChange={kind => change({ kind: kind ?? undefined })}
          />
        )}
      {!without.includes('firearm') &&
        (options.firearmIds.length > 1 || filter.firearmId !== null) && (
          <FilterChip
            label={t('filter.firearm')}
            allLabel={t('filter.allFirearms')}
            value={filter.firearmId}
            options={options.firearmIds.map(value => ({
              value,
              label: firearmName(value)
            }))}
            onChange={firearm => change({ firearm: firearm ?? undefined })}
          />
        )}
    </ChipScroller>
  );
}
