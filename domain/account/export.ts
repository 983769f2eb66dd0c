/** One entry in a file of a person's export. `photos` has the keys of the pictures that go with it. */
export type ExportRecord = object & { photos?: string[]; createdAt?: number };
