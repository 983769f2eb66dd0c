/** One entry in a file of a person's export. `photos` has the keys of the pictures that go with it. */
export type ExportRecord = object & { photos?: string[]; createdAt?: number };

const NAMES_A_MOMENT = /(^at|At|[sS]ince)$/;

/** Oldest first, with times that a person can read. */
export function fileText(records: ExportRecord[]): string {
  const inOrder = [...records].sort((a, b) => (a.createdAt ?? 0) - (b.createdAt ?? 0));
  const withDates = (field: string, value: unknown) =>
    typeof value === 'number' && NAMES_A_MOMENT.test(field) ? new Date(value).toJSON() : value;
  return JSON.stringify(inOrder, withDates, 2);
}
