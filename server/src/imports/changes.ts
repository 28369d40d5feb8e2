/** Sorts wanted records by how they compare with stored ones, on the fields that they have. */
export function compareRecords<Wanted extends object>(
  wanted: readonly Wanted[],
  storedFor: (record: Wanted) => object | undefined,
) {
  const created: Wanted[] = [];
  const updated: Wanted[] = [];
  for (const record of wanted) {
    const stored = storedFor(record) as Record<string, unknown> | undefined;
    if (!stored) created.push(record);
    else if (Object.entries(record).some(([field, value]) => stored[field] !== value)) {
      updated.push(record);
    }
  }
  const changed = [...created, ...updated];
  const counts = {
    created: created.length,
    updated: updated.length,
    unchanged: wanted.length - changed.length,
  };
  return { created, updated, changed, counts };
}
