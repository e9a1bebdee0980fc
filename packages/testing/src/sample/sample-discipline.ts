import type { Entity } from '@shooting/domain/schemas/kinds';

/** Five rings of made-up sizes. */
export const SAMPLE_DISCIPLINE: Entity<'disciplines'> = {
  id: '5d15c000-0000-4000-8000-000000000001',
  name: 'Club F-Class',
  weapon: 'rifle',
  distanceM: 50,
  gaugeMm: 5.6,
  maxRing: 5,
  scoring: 'whole',
  shotsPerSeries: 5,
  isRested: true,
  stages: [
    {
      face: { ringDiametersMm: [10, 20, 30, 40, 50], innerDiameterMm: 4 },
      seriesCount: 2,
      timing: [90, 90]
    }
  ]
};
