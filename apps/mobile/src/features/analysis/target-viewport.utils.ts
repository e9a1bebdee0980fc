import { fitEllipse, measureGroup } from '@shooting/domain/analysis/group';
import { getFace, type FaceCode } from '@shooting/domain/disciplines/faces';
import type { Position } from '@shooting/domain/scoring/score-position';
import { clamp } from 'es-toolkit/math';

/** A square of `size` pixels that reaches `radiusMm` each way from the target's centre. */
export interface Viewport {
  size: number;
  radiusMm: number;
}

const MARGIN = 1.12;
const MIN_GRID_RADIUS_MM = 10;

export function getPixelsPerMm({ size, radiusMm }: Viewport): number {
  return size / 2 / radiusMm;
}

export function toPixels(viewport: Viewport, { xMm, yMm }: Position) {
  const scale = getPixelsPerMm(viewport);

  return {
    x: viewport.size / 2 + xMm * scale,
    y: viewport.size / 2 - yMm * scale
  };
}

export function toPosition(viewport: Viewport, x: number, y: number): Position {
  const scale = getPixelsPerMm(viewport);

  return {
    xMm: (x - viewport.size / 2) / scale,
    yMm: (viewport.size / 2 - y) / scale
  };
}

/** Shows so many rings from the centre; by default, all of them. */
export function getRingsRadius(face: FaceCode, count?: number): number {
  return (
    (MARGIN * Math.max(...getFace(face).ringDiametersMm.slice(0, count))) / 2
  );
}

/** How far from the target's centre the ellipse reaches, along either axis. */
function measureEllipseReach(hits: readonly Position[]): number {
  const group = measureGroup(hits);
  const ellipse = group && fitEllipse(group);

  if (!group || !ellipse) {
    return 0;
  }

  const { semiMajorMm: major, semiMinorMm: minor, majorAxisDeg } = ellipse;
  const angle = (majorAxisDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];

  return Math.max(
    Math.abs(group.centre.xMm) + Math.hypot(major * cos, minor * sin),
    Math.abs(group.centre.yMm) + Math.hypot(major * sin, minor * cos)
  );
}

/** Zoomed to the hits and their ellipse, but never closer than the second ring or wider than the face. */
export function fitViewRadius(
  face: FaceCode | null,
  hits: readonly Position[],
  gaugeMm: number
): number {
  const farthest = hits.reduce(
    (most, { xMm, yMm }) => Math.max(most, Math.abs(xMm), Math.abs(yMm)),
    0
  );
  const radiusMm =
    MARGIN * Math.max(farthest + gaugeMm / 2, measureEllipseReach(hits));

  return face
    ? clamp(radiusMm, getRingsRadius(face, 2), getRingsRadius(face))
    : Math.max(radiusMm, MIN_GRID_RADIUS_MM);
}

/** 1, 2 or 5 times a power of ten, giving at most six squares from the centre to an edge. */
export function chooseGridStepMm(radiusMm: number): number {
  const power = 10 ** Math.floor(Math.log10(radiusMm / 6));

  return power * ([1, 2, 5].find(step => step * power * 6 >= radiusMm) ?? 10);
}
