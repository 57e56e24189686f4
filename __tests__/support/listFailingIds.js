export function listFailingIds(records, isValid) {
  return records.filter(record => !isValid(record)).map(({ id }) => id);
}
