export { ScoreboardReviewSection } from '@/features/scoreboard/components/scoreboard-review-section';
export { ScoreboardSessionSection } from '@/features/scoreboard/components/scoreboard-session-section';
export {
  keepBoth,
  mergeDuplicate,
  readReviewDays
} from '@/features/scoreboard/review.repository';
