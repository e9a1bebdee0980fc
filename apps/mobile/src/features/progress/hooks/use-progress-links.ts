import type { Mark } from '@shooting/domain/progress/marks';
import type { Result } from '@shooting/domain/progress/results';
import { toJson } from '@shooting/domain/json';
import type { FilterChoices } from '@/features/progress/progress-choices.store';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function useProgressLinks() {
  const navigation = useAppNavigation();

  return {
    openSession: ({ id }: Result) => navigation.push('SessionDetail', { id }),
    openRecord: (
      mark: Mark,
      { period, course, kind, firearm }: FilterChoices = {}
    ) =>
      navigation.navigate(
        'RecordDetail',
        toJson({
          discipline: mark.course.disciplineCode,
          record: mark.key,
          period,
          course,
          kind,
          firearm
        })
      ),
    openChange: (discipline: string, id: string) =>
      navigation.navigate('Compare', { discipline, by: 'change', id })
  };
}
