import type { Verdict } from '@/domain/review/application';
import { DAY, HOUR } from '@/domain/time';

import { decide, idOf } from '../acting';
import { fillInApplication, submit } from '../apply';
import { namesOf, type Name } from '../cast';
import type { TURNED_BACK } from '../people/turnedBack';
import type { WAITLIST } from '../people/waitlist';

const HOURS_SINCE_APPLYING = {
  Vince: 140,
  Folake: 120,
  Noelle: 100,
  Simone: 80,
  Darius: 74,
  Remy: 33,
  Isaiah: 26,
  Nia: 6,
  Jabari: 2,
  Renée: 1.5,
  Theo: 1,
  Aaliyah: 0.7,
  Idris: 0.4,
  Gwen: 0.2,
} satisfies Record<keyof typeof WAITLIST | keyof typeof TURNED_BACK, number>;

const VERDICTS: Partial<Record<Name, { decision: Verdict; note: string }>> = {
  Vince: {
    decision: 'rejected',
    note: 'Your profile promotes a business. Akoma is only for people who are looking for a relationship.',
  },
  Folake: {
    decision: 'changes_requested',
    note: 'We would love to know you better. Please say more about your life and what you hope to find.',
  },
  Noelle: {
    decision: 'changes_requested',
    note: 'We enjoyed your answers, but your photos are out of focus. Please add two that show your face clearly.',
  },
};

const FOLAKES_FIRST_ABOUT =
  'I am never sure what to write in these. I work a lot and I like to travel. Ask me anything you want to know.';

export async function fillWaitlist() {
  const applicants = await Promise.all(
    namesOf(HOURS_SINCE_APPLYING).map(async (name) => {
      const ago = Math.round(HOURS_SINCE_APPLYING[name] * HOUR);
      return { name, ago, form: await fillInApplication(name, ago) };
    }),
  );
  for (const { name, ago, form } of applicants) {
    const resubmits = name === 'Folake';
    await submit(name, resubmits ? { ...form, about: FOLAKES_FIRST_ABOUT } : form, ago);
    const verdict = VERDICTS[name];
    if (verdict) await decide('Walter', await idOf(name), verdict, ago - DAY);
    if (resubmits) await submit(name, form, 2 * DAY);
  }
}
