import { DEFAULT_DISCIPLINE } from '@shooting/domain/disciplines/built-in';
import {
  getFullMatch,
  hasUsualScoring,
  listStageCourses
} from '@shooting/domain/progress/course';
import {
  FILTER_OPTIONS,
  measureResults
} from '@shooting/domain/progress/filters';
import { getGoalCourse, type Goal } from '@shooting/domain/progress/goals';
import { findDiscipline, getResults } from '@shooting/domain/progress/progress';
import { goalSchema } from '@shooting/domain/schemas/goal.schema';
import { uniqBy } from 'es-toolkit/array';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useChosenDiscipline } from '@/features/progress/hooks/use-progress-view';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { checkAgainst } from '@/lib/forms/form-check';
import { fieldText, readFields } from '@/lib/forms/read-fields';
import { useForm } from '@/lib/forms/use-form';
import { useRecordWrites } from '@/lib/records/use-record-writes';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function useGoalForm(goal: Goal | undefined) {
  const { t, format } = useProgressWords();
  const navigation = useAppNavigation();
  const writes = useRecordWrites('goals');
  const progress = useProgress();
  const chosen = useChosenDiscipline();

  /** The goal's own course leads, or else the full match. */
  function findCourses({
    disciplineCode,
    courseKey
  }: {
    disciplineCode: string;
    courseKey: string;
  }) {
    const discipline =
      findDiscipline(progress, disciplineCode) ?? DEFAULT_DISCIPLINE;
    const full = getFullMatch(discipline);
    const own =
      goal?.disciplineCode === disciplineCode
        ? getGoalCourse(goal, discipline)
        : full;
    const shot = measureResults(
      getResults(progress, disciplineCode),
      FILTER_OPTIONS
    ).courses;
    const courses = uniqBy(
      [
        own,
        full,
        ...listStageCourses(full).map(({ course }) => course),
        ...shot.filter(({ isFormer }) => !isFormer)
      ],
      ({ key }) => key
    );

    return {
      courses,
      course: courses.find(({ key }) => key === courseKey) ?? own
    };
  }

  const form = useForm({
    initial: {
      disciplineCode: goal?.disciplineCode ?? chosen.code,
      courseKey: '',
      total: fieldText(goal?.total),
      byDate: goal?.byDate ?? '',
      fromDate: goal?.fromDate ?? '',
      isMatchOnly: goal?.isMatchOnly ?? false
    },
    check: draft => {
      const fields = readFields(draft);
      const { course } = findCourses(draft);
      const total =
        course.scoring === 'whole'
          ? fields.whole('total')
          : fields.decimal('total', course.maxTotal);

      if (total !== undefined && total > course.maxTotal) {
        fields.errors.total = t('invalid.atMost', {
          limit: format.editable(course.maxTotal)
        });
      }

      if (draft.byDate && draft.fromDate > draft.byDate) {
        fields.errors.fromDate = t('calendar.tooLate', {
          day: format.day(draft.byDate)
        });
      }

      return checkAgainst(
        goalSchema,
        {
          disciplineCode: draft.disciplineCode,
          total,
          byDate: fields.text('byDate'),
          fromDate: fields.text('fromDate'),
          isMatchOnly: draft.isMatchOnly || undefined,
          stageShots: course.isFullMatch ? undefined : course.stageShots,
          scoring: hasUsualScoring(course) ? undefined : course.scoring
        },
        fields.errors
      );
    },
    async onSubmit(value) {
      await writes.save(
        goal,
        goal ? value : { ...value, createdAt: new Date().toISOString() }
      );
      navigation.goBack();
    }
  });

  return { form, ...findCourses(form.draft) };
}
