import * as z from 'zod';
import type { ExportRecord } from '@/domain/account/export';
import { unique } from '@/domain/lists';
import { idSchema } from '@/domain/schemas';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema } from '../core/paging';
import { EXPORT_PAGE, type PersonalData } from '../core/personalData';
import type { Server } from '../core/server';
import { photos, signPhotos } from '../media/photos';

const MOST_PAGES_A_CALL = 40;

/** The app writes a draft, so a key in a person's data does not prove that the photo is theirs. */
async function signOwnPhotos(server: Server, userId: string, records: ExportRecord[]) {
  const keys = unique(records.flatMap((record) => record.photos ?? []));
  const refs = keys.flatMap((key) =>
    idSchema.safeParse(key).success ? photos(server).doc(key) : [],
  );
  const own = (await readAll(server.db, refs)).flatMap((photo) =>
    photo?.ownerId === userId && !photo.accessRevoked ? photo.key : [],
  );
  return signPhotos(server, own);
}

/** Gives the export a piece at a time. The app makes the file, so no copy of it lies on the server. */
export function exportOf(held: PersonalData[]) {
  const files = held.flatMap(({ exports = {} }) => Object.entries(exports));
  const names = files.map(([name]) => name);

  return operation({
    access: 'signedIn',
    input: z.object({ from: z.object({ file: z.enum(names), after: cursorSchema }).nullish() }),
    hourlyLimit: 600,
    async run(server, { from }, caller) {
      const pages: { file: string; items: ExportRecord[] }[] = [];
      const gathered = () => pages.flatMap(({ items }) => items);
      let place = from ? names.indexOf(from.file) : 0;
      let after = from?.after ?? null;

      for (let current = files[place]; current; current = files[place]) {
        if (pages.length >= MOST_PAGES_A_CALL || gathered().length >= EXPORT_PAGE) break;
        const [file, read] = current;
        const page = await read(server, caller.id, after);
        pages.push({ file, items: page.items });
        after = page.next;
        if (!after) place += 1;
      }

      const file = names[place];
      return {
        pages,
        photos: await signOwnPhotos(server, caller.id, gathered()),
        progress: place / names.length,
        next: file ? { file, after } : null,
      };
    },
  });
}
