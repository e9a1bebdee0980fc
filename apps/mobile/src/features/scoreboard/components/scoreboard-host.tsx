import {
  useAutomaticSync,
  useRememberedDisciplines
} from '@/features/scoreboard/hooks/use-automatic-sync';

export function ScoreboardHost() {
  useAutomaticSync();
  useRememberedDisciplines();

  return null;
}
