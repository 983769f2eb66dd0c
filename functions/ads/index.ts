import moment from 'moment-timezone';
import * as z from 'zod';
import type { Ad, SponsorCard } from '@/domain/ads/ad';
import { adSchema } from '@/domain/ads/schema';
import { idSchema } from '@/domain/schemas';
import { feature } from '../core/feature';
import { collection, readAll, readQuery } from '../core/firestore';
import { operation } from '../core/operation';
import { cursorSchema, readPage } from '../core/paging';
import type { Server } from '../core/server';
import { discardPhotos, requireUploaded, signPhoto } from '../media/photos';
import { audit } from '../staff/audit';

const CARDS_IN_ROTATION = 20;

export const sponsorCards = collection<Ad>('ads');

async function cardOf(server: Server, ad: Ad): Promise<SponsorCard> {
  const { id, sponsor, headline, body, url, photoKey } = ad;
  return { id, sponsor, headline, body, url, photo: await signPhoto(server, photoKey) };
}

const current = operation({
  access: 'member',
  input: z.object({}),
  async run(server, _, caller) {
    const today = moment.tz(server.now(), caller.user.timeZone).format('YYYY-MM-DD');
    const running = await readQuery(
      sponsorCards(server)
        .where('endsOn', '>=', today)
        .where('startsOn', '<=', today)
        .limit(CARDS_IN_ROTATION),
    );
    return Promise.all(running.map((ad) => cardOf(server, ad)));
  },
});

const list = operation({
  access: 'reviewer',
  input: z.object({ after: cursorSchema }),
  async run(server, { after }) {
    const page = await readPage(sponsorCards(server), {
      by: 'createdAt',
      direction: 'desc',
      after,
    });
    const items = page.items.map(async (ad) => ({ ...ad, ...(await cardOf(server, ad)) }));
    return { ...page, items: await Promise.all(items) };
  },
});

const save = operation({
  access: 'reviewer',
  input: adSchema,
  async run(server, ad, caller) {
    const ref = sponsorCards(server).doc(ad.id);
    await server.db.runTransaction(async (transaction) => {
      const [stored] = await readAll(transaction, [ref]);
      if (ad.photoKey !== stored?.photoKey) {
        if (ad.photoKey) await requireUploaded(server, caller.id, [ad.photoKey], 'ad');
        if (stored?.photoKey)
          discardPhotos.enqueue(server, transaction, { keys: [stored.photoKey] });
      }
      transaction.set(ref, { ...ad, createdAt: stored?.createdAt ?? server.now() });
      audit(server, transaction, caller.user, {
        action: 'ad_saved',
        targetId: null,
        note: ad.sponsor,
      });
    });
  },
});

const remove = operation({
  access: 'reviewer',
  input: z.object({ id: idSchema }),
  async run(server, { id }, caller) {
    const ref = sponsorCards(server).doc(id);
    await server.db.runTransaction(async (transaction) => {
      const [ad] = await readAll(transaction, [ref]);
      if (!ad) return;
      transaction.delete(ref);
      if (ad.photoKey) discardPhotos.enqueue(server, transaction, { keys: [ad.photoKey] });
      audit(server, transaction, caller.user, {
        action: 'ad_deleted',
        targetId: null,
        note: ad.sponsor,
      });
    });
  },
});

export const ads = feature({
  operations: { 'ads.current': current, 'ads.list': list, 'ads.save': save, 'ads.delete': remove },
});
