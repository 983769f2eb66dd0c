import { FREE_ALLOWANCE } from '@/domain/member/allowance';
import type { Article } from './article';

export const terms: Article = ({ name, email }) => ({
  summary: `These terms are between you and ${name}, which runs this service. You agree to them, and to our values, when you submit an application.`,
  updated: 'Updated January 7, 2027',
  sections: [
    {
      title: 'Joining',
      paragraphs: [
        'You must be 18 or older, apply as yourself, and hold only one account.',
        'Anyone may apply, but a place isn’t promised. The committee may accept your application, ask for changes or decline it, and it tells you why when it says no.',
      ],
    },
    {
      title: 'What isn’t allowed',
      paragraphs: ['We have no tolerance for abusive members or objectionable content.'],
      points: [
        ['Harm.', 'Harassment, threats, hate, or anything illegal.'],
        [
          'Sexual or violent content.',
          'In a profile or a post, or sent to someone who didn’t ask.',
        ],
        ['Anything that endangers a child.', 'See the child safety standards in “Dating safely”.'],
        ['Deceit.', 'Posing as someone else, asking for money, or selling to members.'],
        [
          'Taking what isn’t yours.',
          'Copying or sharing members’ photos and words, by hand or by software.',
        ],
      ],
    },
    {
      title: 'Your words and photos',
      paragraphs: [
        'They stay yours. You let us store them and show them in Akoma, as the privacy policy describes, and for nothing else. Share only what you have the right to share.',
      ],
    },
    {
      title: 'Plans and payment',
      points: [
        [
          'Membership is free.',
          `It comes with ads, ${FREE_ALLOWANCE.likesUsed} likes and ${FREE_ALLOWANCE.dmsUsed} direct messages a day, and chat with your matches.`,
        ],
        [
          'Deluxe and VIP renew by themselves.',
          'The store bills you every 1, 3 or 6 months until you cancel there. You keep what you’ve paid for until its period ends. Refunds are the store’s to give.',
        ],
        [
          'You can change plans.',
          'An upgrade starts right away. A downgrade waits for your renewal.',
        ],
        [
          'A plan belongs to one account.',
          'It can’t be moved, and deleting your account forfeits it. Neither deletion nor removal cancels it in the store.',
        ],
      ],
    },
    {
      title: 'Ending a membership',
      paragraphs: [
        `You can delete your account at any time. If you break these terms, the committee may warn you, take down a photo or a post, or remove you. If you think it got something wrong, write to ${email}.`,
      ],
    },
    {
      title: 'What we can’t promise',
      paragraphs: [
        'We don’t run criminal background checks, and we can’t vouch for what a member says or does. Please take care when you meet.',
        `Akoma is offered as it is, with no promise of a match or of unbroken service. As far as the law allows, ${name} isn’t liable for what members or sponsors do. Nothing here takes away a right that the law gives you.`,
      ],
    },
    {
      title: 'Changes',
      paragraphs: [
        'When these terms change, so does the date on this page. If you don’t agree with a change, you can delete your account.',
      ],
    },
  ],
});
