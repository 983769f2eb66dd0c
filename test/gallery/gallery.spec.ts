import { readdirSync } from 'node:fs';

import { idOf } from '@/dev/community/acting';
import { fromRoot } from '@/scripts/lib/paths';
import { expect, test } from '@/test/e2e/support/fixtures';
import { peopleIn } from '@/test/e2e/support/people';
import { claimTown } from '@/test/e2e/support/towns';

import { photograph } from './camera';
import { play } from './play';
import { pathsOf, picturesOf, type Scene } from './scene';
import { CHAPTERS } from './scenes';
import { SIZES } from './views';

async function accountOf([who]: Scene) {
  if (typeof who === 'function') return who(peopleIn(await claimTown()));
  return who && { id: await idOf(who) };
}

for (const { title, device, scenes } of CHAPTERS) {
  const pictures = scenes.flatMap(picturesOf);

  for (const scene of scenes) {
    test(`${title}: ${picturesOf(scene).join(', ')}`, async ({ openAs }) => {
      const account = await accountOf(scene);
      const page = await openAs(account, { path: 'about:blank', viewport: SIZES[device][0] });
      await play(page, scene, account?.id, (name) => {
        const number = String(pictures.indexOf(name) + 1).padStart(2, '0');
        return photograph(page, device, `${title}/${number}-${name}`);
      });
    });
  }
}

test('every route has a scene', () => {
  const paths = CHAPTERS.flatMap(({ scenes }) => scenes.flatMap(pathsOf));
  const unseen = readdirSync(fromRoot('app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .filter((file) => {
      const route = file.replace(/\(\w+\)\/|\+|(\/?index)?\.tsx$/g, '').replace(/\[\w+]/, '[^/]+');
      return !paths.some((path) => new RegExp(`^/${route}(\\?|$)`).test(path));
    });
  expect(unseen).toEqual([]);
});
