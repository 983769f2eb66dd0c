import { picturesOf, uploadPortrait } from '@/dev/community/portraits';
import { localServer } from '@/dev/hub/server';
import type { Place } from '@/domain/geo';
import { INTROS, type Intro } from '@/domain/member/user';
import { peopleOn } from '@/test/support/people';

type Factory = ReturnType<typeof peopleOn>;
/** `face` names a portrait of dev/community, such as `man-12`. */
type ApplicantDetails = Parameters<Factory['createApplicant']>[0] & { face?: string };
type MemberDetails = Parameters<Factory['createMember']>[0] & {
  face?: string;
  seenIntros?: readonly Intro[];
};

function peopleWith(face: string) {
  const pictures = picturesOf(face);
  let uploaded = 0;
  return peopleOn(localServer, (target) =>
    uploadPortrait(target, pictures[uploaded++ % pictures.length]!),
  );
}

/** The factory of test/support, on the running stack: its people have photos and live in `home`. */
export function peopleIn(home: Place) {
  let made = 0;
  const nextFace = (gender = 'woman') => `${gender}-0${(made++ % 4) + 1}`;

  return {
    ...peopleWith('woman-09'),

    createApplicant: ({ face, ...details }: ApplicantDetails = {}) =>
      peopleWith(face ?? nextFace(details.gender)).createApplicant({ home, ...details }),

    async createMember({ face, seenIntros = INTROS, ...details }: MemberDetails = {}) {
      const factory = peopleWith(face ?? nextFace(details.gender));
      const member = await factory.createMember({ home, ...details });
      for (const intro of seenIntros) await member.call('members.finishIntro', { intro });
      return member;
    },
  };
}
