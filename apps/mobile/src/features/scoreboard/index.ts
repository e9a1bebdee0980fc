export { CardWarnings } from '@/features/scoreboard/components/card-warnings';
export { MakerList } from '@/features/scoreboard/components/maker-list';
export { ScoreboardReviewSection } from '@/features/scoreboard/components/scoreboard-review-section';
export { ScoreboardSessionSection } from '@/features/scoreboard/components/scoreboard-session-section';
export { useWatchedSession } from '@/features/scoreboard/hooks/use-live';
export { useMarkMatch } from '@/features/scoreboard/hooks/use-mark-match';
export {
  keepBoth,
  mergeDuplicate,
  readReviewDays
} from '@/features/scoreboard/review.repository';
