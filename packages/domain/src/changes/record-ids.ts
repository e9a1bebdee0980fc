const RECORD_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Records name each other by id, in whatever field, so this needs no list of those fields. */
export function listNamedIds(data: unknown): string[] {
  return JSON.stringify(data).match(RECORD_ID) ?? [];
}

export function replaceIds<Data>(
  data: Data,
  newIds: ReadonlyMap<string, string>
): Data {
  return newIds.size === 0
    ? data
    : (JSON.parse(
        JSON.stringify(data).replace(RECORD_ID, id => newIds.get(id) ?? id)
      ) as Data);
}
