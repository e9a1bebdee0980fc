import fc from 'fast-check';

const millimetres = fc
  .integer({ min: -300_000, max: 300_000 })
  .map(hundredths => hundredths / 100);

export const anyShot = fc
  .record({
    seriesNo: fc.nat(3),
    index: fc.nat(3),
    value: fc.nat(109).map(tenths => tenths / 10),
    hasDecimal: fc.boolean(),
    isX: fc.boolean(),
    isWarmup: fc.boolean(),
    stage: fc.constantFrom(undefined, 0, 2),
    position: fc.option(fc.tuple(millimetres, millimetres), { freq: 3 }),
    firedAt: fc.option(fc.integer({ min: -4e12, max: 4e12 }), {
      nil: undefined,
      freq: 3
    })
  })
  .map(({ position, ...shot }) => ({
    ...shot,
    xMm: position?.[0],
    yMm: position?.[1]
  }));
