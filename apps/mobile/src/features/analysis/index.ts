export { GridNote } from '@/features/analysis/components/grid-note';
export { GroupSection } from '@/features/analysis/components/group-section';
export { SeriesTable } from '@/features/analysis/components/series-table';
export { SessionFigures } from '@/features/analysis/components/session-figures';
export { ShotStepper } from '@/features/analysis/components/shot-stepper';
export { SightCorrectionCard } from '@/features/analysis/components/sight-correction-card';
export { TargetCanvas } from '@/features/analysis/components/target-canvas';
export { TargetFace } from '@/features/analysis/components/target-face';
export { TargetFilters } from '@/features/analysis/components/target-filters';
export {
  GroupMarks,
  HitMarks
} from '@/features/analysis/components/target-marks';
export { TargetView } from '@/features/analysis/components/target-view';
export { ZoneTable } from '@/features/analysis/components/zone-table';
export { ZoomButton } from '@/features/analysis/components/zoom-button';
export { useSightEntries } from '@/features/analysis/hooks/use-sight-correction';
export {
  type TargetSelection,
  useTargetSelection
} from '@/features/analysis/hooks/use-target-selection';
export {
  getInnerTenSign,
  formatInnerTens,
  formatShot,
  formatTotal
} from '@/features/analysis/score-text.utils';
export { TARGET_COLORS } from '@/features/analysis/target-colors.constants';
export {
  type Viewport,
  getRingsRadius,
  getPixelsPerMm,
  toPixels,
  toPosition
} from '@/features/analysis/target-viewport.utils';
