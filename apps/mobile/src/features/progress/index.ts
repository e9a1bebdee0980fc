export { NextGoalSection } from '@/features/progress/components/goal-card';
export { HomeLevelCard } from '@/features/progress/components/level-card';
export { RecentRecordsSection } from '@/features/progress/components/recent-records-section';
export { SeasonStartRow } from '@/features/progress/components/season-start-row';
export { SessionRecords } from '@/features/progress/components/session-records';
