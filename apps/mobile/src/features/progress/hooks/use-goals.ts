import {
  listGoalStandings,
  type GoalStanding
} from '@shooting/domain/progress/goals';
import { useProgress } from '@/features/progress/hooks/use-progress';
import { useToday } from '@/lib/use-today';
import { useRecords } from '@/store/use-records';

export function useGoals(): GoalStanding[] {
  return listGoalStandings(useProgress(), useRecords('goals'), useToday());
}
