export function yieldToRenderer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

/** Calls `processSlice` for consecutive slices of `items`, and lets the UI render between them. */
export async function processInSlices<Item>(
  items: readonly Item[],
  sliceLength: number,
  processSlice: (slice: readonly Item[], processedCount: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += sliceLength) {
    await yieldToRenderer();
    const slice = items.slice(start, start + sliceLength);
    processSlice(slice, start + slice.length);
  }
}
