export { MissingSession } from '@/features/sessions/components/missing-session';
export { RowScore } from '@/features/sessions/components/row-score';
export { SessionBadges } from '@/features/sessions/components/session-badges';
export { SessionPickerSheet } from '@/features/sessions/components/session-picker-sheet';
export { SessionRow } from '@/features/sessions/components/session-row';
export { useMatchText } from '@/features/sessions/hooks/use-match-text';
export {
  useSessionFacts,
  useSessionText
} from '@/features/sessions/hooks/use-session-facts';
