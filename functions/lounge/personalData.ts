import { ownDocument, ownRecords, type PersonalData } from '../core/personalData';
import { marks, posts, readers } from './collections';
import { withdrawFromLounge } from './withdraw';

export const personalData: PersonalData = {
  exports: {
    'lounge-posts': ownRecords(posts, 'authorId', (post) => {
      const { id, parentId, topic, title, body, createdAt, edited, writtenIncognito } = post;
      return { id, parentId, topic, title, body, createdAt, edited, writtenIncognito };
    }),
    'lounge-activity': ownRecords(marks, 'userId', ({ userId, ...mark }) => mark),
    'lounge-settings': ownDocument(readers),
  },
  erase: (server, userId) => withdrawFromLounge.run(server, { userId }),
};
