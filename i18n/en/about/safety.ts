import { EVIDENCE_MESSAGES } from '@/domain/safety/report';
import { SEALED_DAYS } from '@/domain/safety/sealedChat';
import type { Article } from './article';

export const safety: Article = ({ name, email }) => ({
  summary:
    'The committee reads every profile, but it runs no background checks. Trust your instincts. If you’re in danger, call 911 or your local emergency number.',
  sections: [
    {
      title: 'While you’re talking',
      points: [
        [
          'Never send money.',
          'Not for an emergency, a ticket or an investment. Report anyone who asks.',
        ],
        ['Keep some things back.', 'Your last name, address and workplace can wait.'],
        ['Stay here for a while.', 'Be wary of anyone who rushes you to another app.'],
        ['Guard your sign-in code.', 'Nobody from Akoma will ever ask for it.'],
      ],
    },
    {
      title: 'When you meet',
      points: [
        ['Choose a public place.', 'Get there and home on your own.'],
        [
          'Tell someone you trust.',
          '“Share a date”, in a chat’s menu, sends them who, where and when. Check in afterward.',
        ],
        ['Keep your drink and phone with you.', 'Leave whenever you want to. You owe no reason.'],
        ['Consent is a clear yes.', 'Either of you can take it back at any time.'],
      ],
    },
    {
      title: 'What you can do in Akoma',
      points: [
        ['Block.', 'You won’t see each other, and any chat ends for good. They aren’t told.'],
        [
          'Report.',
          `From a profile, request, chat or post. The committee gets their profile, and the post or your last ${EVIDENCE_MESSAGES} messages. Nobody is told who reported them.`,
        ],
        [
          'Report a past match or request.',
          `However a chat ends or a request leaves your list, you can report it from Settings for ${SEALED_DAYS} days, even if they’ve deleted their account.`,
        ],
        ['Hide words.', 'A request that holds a word on your list is put out of sight.'],
        [
          'Hide from people you know.',
          'Add their numbers in Settings. Unless you match, they won’t see you when they sign in with one.',
        ],
        ['Pause.', 'Leave Discover for as long as you like, and keep your chats.'],
      ],
    },
    {
      title: 'Child safety standards',
      paragraphs: [
        `Akoma is only for adults. ${name} forbids child sexual abuse and exploitation in every form, including sexual material involving a minor, grooming, sextortion and trafficking.`,
        'Every applicant gives a birthdate, and anyone under 18 is refused. A person reviews every profile photo, and every change of birthdate, before members see it.',
        `If you think a member is under 18, or that a child is at risk, report it in the app with “Something else”, or write to our child safety contact at ${email}.`,
        'We take such material down, end the membership, preserve the evidence, and report it to the National Center for Missing & Exploited Children or the proper authority, as the law requires.',
      ],
    },
    {
      title: 'Help in the United States',
      points: [
        ['National Domestic Violence Hotline:', '1‑800‑799‑7233'],
        ['RAINN, after sexual assault:', '1‑800‑656‑4673'],
        ['Suicide & Crisis Lifeline:', 'call or text 988'],
        ['CyberTipline, for a child at risk:', '1‑800‑843‑5678'],
      ],
    },
  ],
});
