export { HomeLevelCard } from '@/features/progress/components/level-card';
export { RecentRecordsSection } from '@/features/progress/components/recent-records-section';
export { SessionHonours } from '@/features/progress/components/session-honours';
