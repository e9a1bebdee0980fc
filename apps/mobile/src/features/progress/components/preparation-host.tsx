import { usePreparedProgress } from '@/features/progress/hooks/use-prepared-progress';

export function PreparationHost() {
  usePreparedProgress();

  return null;
}
