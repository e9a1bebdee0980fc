/** A place on a chart. Without `y`, as for a bar or a sideways drag, only `x` counts. */
export interface Stop {
  x: number;
  y?: number;
}

/** The index of the stop nearest to a touch. */
export function findNearestStop(stops: readonly Stop[], touch: Stop): number {
  const distances = stops.map(({ x, y }) =>
    Math.hypot(
      x - touch.x,
      y === undefined || touch.y === undefined ? 0 : y - touch.y
    )
  );

  return distances.indexOf(Math.min(...distances));
}
