export { TimerNotice } from '@/features/timer/components/timer-notice';
