/** Compressed sparse rows: row r spans `rowOffsets[r]` up to `rowOffsets[r + 1] - 1`. */
export type SparseMatrix = {
  rowOffsets: Uint32Array;
  columnIndices: Uint32Array;
  weights: Float64Array;
};

/** Weights by column index. */
export type SparseRow = Map<number, number>;

export function addWeight(row: SparseRow, columnIndex: number, weight: number): void {
  row.set(columnIndex, (row.get(columnIndex) ?? 0) + weight);
}

export function createSparseMatrix(
  rowCount: number,
  getRow: (rowIndex: number) => SparseRow,
): SparseMatrix {
  const rowOffsets = new Uint32Array(rowCount + 1);
  const columnIndices: number[] = [];
  const weights: number[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    getRow(rowIndex).forEach((weight, columnIndex) => {
      columnIndices.push(columnIndex);
      weights.push(weight);
    });
    rowOffsets[rowIndex + 1] = weights.length;
  }
  return {
    rowOffsets,
    columnIndices: new Uint32Array(columnIndices),
    weights: new Float64Array(weights),
  };
}

/** Computes matrix × values, where `values` holds `itemSize` numbers per column. */
export function multiplyAttribute(
  { rowOffsets, columnIndices, weights }: SparseMatrix,
  values: ArrayLike<number>,
  itemSize: number,
): Float64Array {
  const rowCount = rowOffsets.length - 1;
  const product = new Float64Array(rowCount * itemSize);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let component = 0; component < itemSize; component++) {
      let sum = 0;
      for (let entry = rowOffsets[rowIndex]; entry < rowOffsets[rowIndex + 1]; entry++) {
        sum += weights[entry] * values[columnIndices[entry] * itemSize + component];
      }
      product[rowIndex * itemSize + component] = sum;
    }
  }
  return product;
}

/** Computes row × matrix. */
export function multiplyRow(
  row: SparseRow,
  { rowOffsets, columnIndices, weights }: SparseMatrix,
): SparseRow {
  const product: SparseRow = new Map();
  row.forEach((weight, rowIndex) => {
    for (let entry = rowOffsets[rowIndex]; entry < rowOffsets[rowIndex + 1]; entry++) {
      addWeight(product, columnIndices[entry], weight * weights[entry]);
    }
  });
  return product;
}
