export interface Equation {
  terms: readonly number[];
  value: number;
  weight: number;
}

/** Weighted least squares. `damping` holds at zero what the equations leave open. */
export function solveLeastSquares(
  equations: readonly Equation[],
  size: number,
  damping: number
): number[] {
  const stride = size + 1;
  const matrix = new Float64Array(size * stride);

  for (const { terms, value, weight } of equations) {
    for (let row = 0; row < size; row++) {
      const weighted = terms[row]! * weight;
      const start = row * stride;

      for (let column = row; column < size; column++) {
        matrix[start + column]! += weighted * terms[column]!;
      }

      matrix[start + size]! += weighted * value;
    }
  }

  // The matrix is symmetric and positive definite: its upper half is enough, with no pivoting.
  for (let pivot = 0; pivot < size; pivot++) {
    const diagonal = (matrix[pivot * stride + pivot]! += damping);

    for (let row = pivot + 1; row < size; row++) {
      const factor = matrix[pivot * stride + row]! / diagonal;

      for (let column = row; column <= size; column++) {
        matrix[row * stride + column]! -=
          factor * matrix[pivot * stride + column]!;
      }
    }
  }

  const solution = new Array<number>(size).fill(0);

  for (let row = size - 1; row >= 0; row--) {
    let rest = matrix[row * stride + size]!;

    for (let column = row + 1; column < size; column++) {
      rest -= matrix[row * stride + column]! * solution[column]!;
    }

    solution[row] = rest / matrix[row * stride + row]!;
  }

  return solution;
}
