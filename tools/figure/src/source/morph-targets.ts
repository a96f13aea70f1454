import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { SourceDefinition } from './figure-definition';
import { readSourceJson, resolveSourceFile } from './package-files';

const targetListSchema = z.object({ targets: z.record(z.string(), z.unknown()) });

/** Returns the xyz offset of every base vertex, in decimetres. */
export type MorphTargetReader = (targetName: string) => Float64Array;

export function createMorphTargetReader(source: SourceDefinition): MorphTargetReader {
  const { targets } = targetListSchema.parse(readSourceJson(source, source.targetListFile));
  // The rows of the data file follow the sorted keys, not the order of the list.
  const rowKeys = Object.keys(targets).sort();
  const data = readFileSync(resolveSourceFile(source, source.targetDataFile));
  const rowByteLength = data.length / rowKeys.length;

  return targetName => {
    const rowIndex = rowKeys.indexOf(`data/targets/${targetName}.target`);
    if (rowIndex < 0) {
      throw new Error(`Morph target "${targetName}" is not in ${source.targetListFile}.`);
    }
    return Float64Array.from(
      { length: rowByteLength / 2 },
      (_, index) => data.readInt16LE(rowIndex * rowByteLength + index * 2) * source.targetUnitScale,
    );
  };
}

export function applyMorphTargets(
  positions: Float64Array,
  morphWeights: Record<string, number>,
  readTarget: MorphTargetReader,
): Float64Array {
  const morphed = positions.slice();
  for (const [targetName, weight] of Object.entries(morphWeights)) {
    readTarget(targetName).forEach((offset, index) => {
      morphed[index] += weight * offset;
    });
  }
  return morphed;
}
