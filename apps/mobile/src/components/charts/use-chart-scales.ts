import { useState } from 'react';

type Scale = (value: number) => number;

export type OnScales = (x: Scale, y: Scale) => void;

/** Where a chart has put its values, so that a cursor can follow without redrawing the canvas. */
export function useChartScales() {
  const [scales, setScales] = useState<{ x: Scale; y: Scale }>();
  const onScales: OnScales = (x, y) => setScales({ x, y });

  return [scales, onScales] as const;
}
