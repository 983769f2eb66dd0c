import type { ListSource, Source } from '@/services/firestore';

/** By path: a document, or the items that any query of a collection finds, in the order given. */
export type Documents = Record<string, object | object[] | null>;

let documents: Documents = {};
const listeners = new Set<{ source: Source; onData: (data: unknown) => void }>();

const pathOf = (source: Source) => (typeof source === 'string' ? source : source.collection);

export const read = (source: Source) =>
  documents[pathOf(source)] ?? (typeof source === 'string' ? null : []);

export function resetFirestore() {
  documents = {};
}

export function write(changes: Documents) {
  Object.assign(documents, changes);
  for (const { source, onData } of listeners) if (pathOf(source) in changes) onData(read(source));
}

export function listen(source: Source, onData: (data: unknown) => void) {
  const listener = { source, onData };
  listeners.add(listener);
  void Promise.resolve().then(() => listeners.has(listener) && onData(read(source)));
  return () => listeners.delete(listener);
}

export const readList = jest.fn(async (source: ListSource) => read(source));

export const merge = jest.fn(async (path: string, fields: object) =>
  write({ [path]: { ...documents[path], ...fields } }),
);

export const restartNetwork = jest.fn(async () => {});
