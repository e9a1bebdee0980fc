export { SessionRecommendationsSection } from '@/features/recommendations/components/session-recommendations-section';
export { TopRecommendationSection } from '@/features/recommendations/components/top-recommendation-section';
