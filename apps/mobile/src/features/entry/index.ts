export { DraftNotice } from '@/features/entry/components/draft-notice';
export { TimerSheetView } from '@/features/entry/components/timer-sheet-view';
export {
  useHasTimerDraft,
  useTimerSheet
} from '@/features/entry/hooks/use-timer-sheet';
