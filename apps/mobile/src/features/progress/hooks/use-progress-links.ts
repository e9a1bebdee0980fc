import type { Mark } from '@shooting/domain/progress/marks';
import type { Result } from '@shooting/domain/progress/results';
import type { RecordPeriod } from '@/features/progress/hooks/use-record-period';
import { useAppNavigation } from '@/lib/use-app-navigation';

export function useProgressLinks() {
  const navigation = useAppNavigation();

  return {
    openSession: ({ id }: Result) => navigation.push('SessionDetail', { id }),
    openRecord: ({ course, key }: Mark, period: RecordPeriod = 'all') =>
      navigation.navigate('RecordDetail', {
        discipline: course.disciplineCode,
        record: key,
        ...(period === 'season' && { period })
      })
  };
}
