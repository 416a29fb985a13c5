/** A pivot this small, for unknowns of about unit size, means that the rows do not decide them. */
const SINGULAR = 1e-10;

/**
 * The unknowns that best satisfy the equations, each a row of coefficients followed by its value.
 * Null where the equations leave some of them open.
 */
export function solveLeastSquares(equations: number[][]): number[] | null {
  const unknowns = (equations[0]?.length ?? 1) - 1;
  const meanProduct = (i: number, j: number) =>
    equations.reduce((sum, row) => sum + row[i]! * row[j]!, 0) / equations.length;
  let rows = Array.from({ length: unknowns }, (_, i) =>
    Array.from({ length: unknowns + 1 }, (__, j) => meanProduct(i, j)),
  );
  // The normal equations are positive definite, so elimination needs no row swaps.
  for (let column = 0; column < unknowns; column++) {
    const pivot = rows[column]![column]!;
    if (!(pivot > SINGULAR)) return null;
    const lead = rows[column]!.map((value) => value / pivot);
    rows = rows.map((row, i) =>
      i === column ? lead : row.map((value, j) => value - row[column]! * lead[j]!),
    );
  }
  const solution = rows.map((row) => row[unknowns]!);
  return unknowns && solution.every(Number.isFinite) ? solution : null;
}
