export { Overlays as SignedOutOverlays } from '@/providers/overlays';
