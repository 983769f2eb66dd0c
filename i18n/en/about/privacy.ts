import { CLOSED_PROFILE_KEPT_FOR } from '@/domain/member/status';
import { EVIDENCE_MESSAGES } from '@/domain/safety/report';
import { SEALED_DAYS } from '@/domain/safety/sealedChat';
import { DAY } from '@/domain/time';
import { INVITATION_KEPT_DAYS } from '@/domain/vouching/invitation';
import type { Article } from './article';

export const privacy: Article = ({ name, email }) => ({
  summary: `You trust us with your face, your whereabouts and your words. ${name} uses them only to run this service, and never sells them.`,
  updated: 'Updated January 7, 2027',
  sections: [
    {
      title: 'What we collect',
      points: [
        [
          'How you sign in.',
          'Your phone number, or an identifier from Apple. We take no name or email address from Apple.',
        ],
        [
          'Your profile.',
          'Your first name, birthdate, gender, who you’re interested in, work, education, answers and photos. A photo’s location tags are removed before it leaves your device.',
        ],
        [
          'What you choose to add.',
          'What you’re looking for, children, faith, roots, height and interests. Each is optional, shows on your profile and can be cleared. We never guess at them, and roots and height never affect who is shown.',
        ],
        [
          'Roughly where you live.',
          'A city you choose, or your device’s position when you ask us to use it, rounded to about a kilometer. We also keep your time zone. We never follow you in the background.',
        ],
        [
          'What you do here.',
          'Likes, passes, matches, messages, posts, blocks, reports and settings, and an address for your device’s notifications.',
        ],
        [
          'A selfie, if you ask to be verified.',
          'A person on the committee compares it with your photos. Members see only the badge, and we use no face recognition.',
        ],
        [
          'Invitations.',
          'When a member vouches for someone, the committee reads the first name and words they wrote. We never tell that member the outcome.',
        ],
        [
          'Numbers you hide from.',
          'Only in a scrambled form, and only to hide you. We never read your contacts or write to those people.',
        ],
        ['Your plan.', 'What you bought and when. Your payment details stay with the store.'],
      ],
    },
    {
      title: 'Who sees it',
      points: [
        [
          'Members',
          'see your profile, with your age, city and a rounded distance. They never see your number, birthdate or position. Deluxe and VIP members can see that you liked them. A match who shares a date sends a friend your first name, age, job and city.',
        ],
        [
          'The committee',
          'sees your application and profile, the last digits of your number, and Lounge posts. It sees a chat only when one of you reports the other, and who wrote an incognito post only when that post is reported.',
        ],
        ['Sponsors', 'get nothing about you. Akoma has no ad network and no trackers.'],
        [
          'Companies that work for us',
          'host our data (Google Firebase), store photos, and deliver texts and notifications. Crash reports may go to Sentry, without your name or words.',
        ],
        [
          'Authorities',
          'get data only when the law requires it, or to protect someone from serious harm. Messages aren’t end-to-end encrypted.',
        ],
      ],
    },
    {
      title: 'How long we keep it',
      points: [
        ['A selfie', 'is erased as soon as it’s been checked.'],
        [
          'An invitation',
          `is erased after ${INVITATION_KEPT_DAYS} days. If it was used, its words stay with that application until either profile is erased.`,
        ],
        [
          'When a chat ends,',
          `it’s sealed for ${SEALED_DAYS} days in case of a report, then erased.`,
        ],
        [
          'A request that goes without a match',
          `can be reported for ${SEALED_DAYS} days. Its words stay, out of sight, until either profile is erased.`,
        ],
        [
          'When you’re declined or removed,',
          `your profile is hidden at once and erased after ${CLOSED_PROFILE_KEPT_FOR / DAY} days. Your sign-in and the decision stay until you delete your account.`,
        ],
        [
          'When you delete your account,',
          `it vanishes at once. We erase your data within minutes, and your sealed chats and requests after ${SEALED_DAYS} days.`,
        ],
      ],
    },
    {
      title: 'What stays after deletion',
      points: [
        [
          'Reports',
          `made by you or about you, each with its copy of the profile, the post or the last ${EVIDENCE_MESSAGES} messages, photos included.`,
        ],
        ['The committee’s log', 'of its own decisions.'],
        ['A forfeited purchase,', 'no longer tied to you, so that it can’t be used twice.'],
        [
          'A scrambled form of your number or Apple identifier,',
          'only if you were declined, removed or reported. The committee sees that history if you apply again.',
        ],
      ],
    },
    {
      title: 'Your choices',
      paragraphs: [
        'You can correct your profile whenever you like. In Settings you can export your data or delete your account, in the app or on the web. Notifications carry no message text unless you turn previews on.',
        'You can pause your profile, or hide it from people you know. A date that you share goes from your device to your friend, and never to us.',
        'Your device keeps your recent chats so that you can read them offline, and the last four digits of the numbers you hide from. Signing out clears them.',
        `For any other request about your data, write to ${email}. You can also complain to the privacy authority where you live.`,
      ],
    },
    {
      title: 'Credits',
      paragraphs: [
        'City names and positions come from GeoNames (geonames.org), under the Creative Commons Attribution 4.0 license.',
      ],
    },
  ],
});
