import { useState } from 'react';

type Scale = (value: number) => number;

export type OnScales = (x: Scale, y: Scale) => void;

/** Two values fix a linear scale. */
function isSameScale(a: Scale, b: Scale): boolean {
  return Object.is(a(0), b(0)) && Object.is(a(1), b(1));
}

/** Where a chart has put its values, so that a cursor can follow without redrawing the canvas. */
export function useChartScales() {
  const [scales, setScales] = useState<{ x: Scale; y: Scale }>();

  // Victory can report equal scales after every render, as it does while it has no size.
  const onScales: OnScales = (x, y) =>
    setScales(known =>
      known && isSameScale(known.x, x) && isSameScale(known.y, y)
        ? known
        : { x, y }
    );

  return [scales, onScales] as const;
}
