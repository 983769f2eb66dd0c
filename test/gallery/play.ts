import { expect, type Page, type Request } from '@playwright/test';

import { act, idOf } from '@/dev/community/acting';
import type { Name } from '@/dev/community/cast';
import { pairId } from '@/domain/pair/pair';
import { operationOf } from '@/test/e2e/support/chat';

import { settle } from './camera';
import { isPath, type Scene } from './scene';

async function addressOf(path: string, visitorId = '') {
  const [start = '', name] = path.split(':');
  if (!name) return path;
  if (start === '/lounge/') {
    const { items } = await act('Malcolm', 'lounge.threads', {});
    return start + items.find(({ title }) => title.includes(name))?.id;
  }
  const id = await idOf(name as Name);
  return start + (start === '/chat/' ? pairId(visitorId, id) : id);
}

function watch(page: Page) {
  const [calls, complaints] = [new Set<Request>(), new Set<string>()];
  page.on('request', (request) => operationOf(request) && calls.add(request));
  page.on('requestfinished', (request) => calls.delete(request));
  page.on('requestfailed', (request) => calls.delete(request));
  page.on('domcontentloaded', () => calls.clear());
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) complaints.add(message.text());
  });
  return { calls, complaints };
}

export async function play(
  page: Page,
  [, ...script]: Scene,
  visitorId: string | undefined,
  takePicture: (name: string) => Promise<void>,
) {
  const { calls, complaints } = watch(page);
  const loading = page.getByRole('progressbar', { name: 'Loading' });
  const excuses: RegExp[] = [];

  for (const line of script) {
    if (line instanceof RegExp) excuses.push(line);
    else if (typeof line === 'function') await line(page);
    else if (isPath(line)) {
      await page.goto(await addressOf(line, visitorId));
      await page.getByRole('button').first().waitFor();
    } else if (line.endsWith('loading')) {
      await expect(loading.first()).toBeVisible();
      await takePicture(line);
    } else {
      await expect.poll(async () => calls.size + (await loading.count())).toBe(0);
      await takePicture(line);
    }
    await settle(page);
  }

  const unexcused = [...complaints].filter((text) => !excuses.some((excuse) => excuse.test(text)));
  expect(unexcused, 'the browser’s console').toEqual([]);
}
