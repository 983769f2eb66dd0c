import type { Page, Route } from '@playwright/test';

import { idOf } from '@/dev/community/acting';
import type { Name } from '@/dev/community/cast';
import { settings } from '@/dev/hub/settings';
import { TYPING_LASTS } from '@/domain/chat/typing';
import { pairId } from '@/domain/pair/pair';
import { SECOND } from '@/domain/time';
import type { OperationName } from '@/functions/features';
import { typingPath } from '@/services/chat/sources';
import { goOffline, operationOf } from '@/test/e2e/support/chat';
import { portraitPath, server } from '@/test/e2e/support/fixtures';

import type { Step } from './scene';

const PRESSED = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;

async function topLayer(page: Page) {
  const dialog = page.getByRole('dialog').last();
  return (await dialog.isVisible()) ? dialog : page.locator('body');
}

/** A string is the control's whole name. */
export const press =
  (name: string | RegExp): Step =>
  async (page) => {
    const layer = await topLayer(page);
    const controls = PRESSED.map((role) => layer.getByRole(role, { name, exact: true }));
    await controls
      .reduce((any, control) => any.or(control))
      .first()
      .tap();
  };

export const fill =
  (name: string, text: string): Step =>
  async (page) => {
    const layer = await topLayer(page);
    await layer.getByLabel(name).and(page.locator('input, textarea')).first().fill(text);
  };

export const see =
  (text: string): Step =>
  (page) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

export const close = press(/^(Close|Cancel|Keep .*)$/);

export const isOn =
  (name: RegExp): Step =>
  (page) =>
    page.getByRole('switch', { name, checked: true }).waitFor();

export const choosePhoto =
  (button: string, picture: string): Step =>
  async (page) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button)(page)]);
    await chooser.setFiles(portraitPath(picture));
  };

export const showTypingIndicator =
  (typist: Name, recipient: Name): Step =>
  async (page) => {
    const typistId = await idOf(typist);
    const matchId = pairId(typistId, await idOf(recipient));
    // `isTyping` ignores an `until` that is `2 * TYPING_LASTS` or more in the future.
    const until = Date.now() + 2 * TYPING_LASTS - SECOND;
    await server.db.doc(typingPath(matchId, typistId)).set({ until });
    await page.getByLabel(`${typist} is typing`).waitFor();
  };

export const offline = [/net::ERR_|transport errored/, goOffline];

const intercept =
  (operation: OperationName, handle: (route: Route) => unknown): Step =>
  (page) =>
    page.route(settings.apiUrl, (route) =>
      operationOf(route.request()) === operation ? handle(route) : route.fallback(),
    );

const answer = (operation: OperationName, outcome: object) =>
  intercept(operation, (route) =>
    route.fulfill({ json: { result: { now: Date.now(), ...outcome } } }),
  );

export const stall = (operation: OperationName) => intercept(operation, () => {});

export const replyTo = (operation: OperationName, reply: unknown) => answer(operation, { reply });

export const fail = (operation: OperationName, code = 'internal') =>
  answer(operation, { refusal: { code, details: {} } });
