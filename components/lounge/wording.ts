import type { ShownPost } from '@/domain/lounge/post';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { t } from '@/i18n';

export function authorName({ author }: ShownPost): string {
  if (author === 'gone') return t('lounge.gone.author');
  return author === 'nameless' ? t('lounge.nameless') : author.firstName;
}

export function wordsOf(post: ShownPost): Pick<ShownPost, 'title' | 'body'> {
  if (post.author !== 'gone') return post;
  return { title: t('lounge.gone.title'), body: t('lounge.gone.message') };
}

export function timeAgo(at: number, now: number): string {
  const since = now - at;
  if (since < MINUTE) return t('lounge.ago.now');
  if (since < HOUR) return t('lounge.ago.minutes', { count: Math.floor(since / MINUTE) });
  if (since < DAY) return t('lounge.ago.hours', { count: Math.floor(since / HOUR) });
  if (since < 7 * DAY) return t('lounge.ago.days', { count: Math.floor(since / DAY) });
  return new Date(at).toLocaleDateString('en-US', { dateStyle: 'medium' });
}

export function summaryOf({ topic, replyCount, pinned, locked }: ShownPost): string {
  const facts = [t(`lounge.topics.${topic}`), t('lounge.replies', { count: replyCount })];
  const flags = [pinned && t('lounge.pinned'), locked && t('lounge.locked')];
  return [...facts, ...flags.filter(Boolean)].join(' · ');
}
