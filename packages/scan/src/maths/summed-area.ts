/** An integral image: any box's sum in four reads. */
export interface SummedArea {
  width: number;
  height: number;
  sums: Float64Array;
}

export function summedArea(
  values: Float32Array | Uint8Array,
  width: number,
  height: number
): SummedArea {
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));

  for (let y = 0, from = 0; y < height; y++) {
    let rowSum = 0;

    for (let to = (y + 1) * stride + 1, end = to + width; to < end; to++) {
      rowSum += values[from++]!;
      sums[to] = sums[to - stride]! + rowSum;
    }
  }

  return { width, height, sums };
}

/** Mean of the square that reaches `reach` cells from a cell. NaN if it leaves the grid. */
export function boxMean(
  { width, height, sums }: SummedArea,
  x: number,
  y: number,
  reach: number
): number {
  if (x < reach || y < reach || x + reach >= width || y + reach >= height) {
    return NaN;
  }

  const side = 2 * reach + 1;
  const top = (y - reach) * (width + 1) + x - reach;
  const bottom = top + side * (width + 1);

  return (
    (sums[bottom + side]! - sums[bottom]! - sums[top + side]! + sums[top]!) /
    (side * side)
  );
}
