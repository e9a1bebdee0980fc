import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface LabelledPhoto {
  file: string;
  face: string;
  width: number;
  height: number;
  ambiguous: boolean;
  geometry: {
    centrePx: [number, number];
    blackUnitToPx: [number, number, number, number, number];
  };
  holes: {
    x: number;
    y: number;
    zone: string;
    ring: number;
    nearLine: boolean;
  }[];
}

/** Every other photo by name. Set thresholds on `tuning` only, or the figures from `held out` mean nothing. */
export function readPhotoHalves(folder: string) {
  const labels: { photos: LabelledPhoto[] } = JSON.parse(
    readFileSync(join(folder, 'labels.json'), 'utf8')
  );
  const photos = labels.photos
    .filter(photo => !photo.ambiguous)
    .sort((a, b) => (a.file < b.file ? -1 : 1));

  return {
    tuning: photos.filter((_, place) => place % 2 === 0),
    'held out': photos.filter((_, place) => place % 2 === 1)
  };
}

export function getBlackRadiusPx({ geometry }: LabelledPhoto): number {
  const [a, b, , c, d] = geometry.blackUnitToPx;

  return Math.sqrt(Math.abs(a * d - b * c));
}
