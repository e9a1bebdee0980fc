import type { Goal } from '@shooting/domain/progress/goals';
import { uniqBy } from 'es-toolkit/array';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useGoalForm } from '@/features/progress/hooks/use-goal-form';
import { useProgressWords } from '@/features/progress/hooks/use-progress-words';
import { useDisciplineChoices } from '@/lib/use-discipline-choices';

function GoalForm({ goal }: { goal: Goal | undefined }) {
  const { t, format, words } = useProgressWords();
  const disciplines = useDisciplineChoices();
  const { form, courses, course } = useGoalForm(goal);
  const chosen = {
    value: course.disciplineCode,
    label: words.discipline(course)
  };

  return (
    <FormScreen
      title={goal && t('goals.edit')}
      form={form}
      deletes={goal && { kind: 'goals', id: goal.id }}
    >
      <SelectField
        label={t('word.discipline')}
        options={uniqBy([...disciplines, chosen], ({ value }) => value)}
        {...form.field('disciplineCode')}
      />
      {courses.length > 1 && (
        <SelectField
          label={t('filter.course')}
          options={courses.map(each => ({
            value: each.key,
            label: words.course(each)
          }))}
          {...form.field('courseKey')}
          value={course.key}
        />
      )}
      <TextField
        label={t('goals.total')}
        hint={t('goals.totalHint')}
        unit={`/ ${format.editable(course.maxTotal)}`}
        inputMode={course.scoring === 'whole' ? 'numeric' : 'decimal'}
        {...form.field('total')}
      />
      <DateField label={t('goals.byDate')} optional {...form.field('byDate')} />
      <DateField
        label={t('goals.fromDate')}
        optional
        {...form.field('fromDate')}
      />
      <RowGroup>
        <SwitchRow
          label={t('goals.isMatchOnly')}
          {...form.field('isMatchOnly')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function GoalFormScreen({ id }: { id?: string }) {
  return (
    <FormGate kind="goals" id={id}>
      {goal => <GoalForm goal={goal} />}
    </FormGate>
  );
}
