import {
  useAutomaticSync,
  useRememberedDisciplines
} from '@/features/scoreboard/hooks/use-automatic-sync';
import { useLiveUpdates } from '@/features/scoreboard/hooks/use-live';

export function ScoreboardHost() {
  useAutomaticSync();
  useLiveUpdates();
  useRememberedDisciplines();

  return null;
}
