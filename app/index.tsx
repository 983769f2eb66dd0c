import { Redirect } from 'expo-router';
import type { Status } from '@/domain/member/user';
import { useVisitor } from '@/hooks/session/useMe';
import { isDeletionUnderWay } from '@/store/deletion';

const HOMES: Record<Status, string> = {
  draft: '/application',
  waitlisted: '/waitlist',
  changes_requested: '/waitlist',
  accepted: '/discover',
  rejected: '/closed',
  removed: '/closed',
};

export default function Index() {
  const me = useVisitor();
  if (isDeletionUnderWay(me !== null)) return <Redirect href="/delete-account" />;
  if (!me) return <Redirect href="/welcome" />;
  const { role, status } = me.user;
  return <Redirect href={role && status === 'draft' ? '/console' : HOMES[status]} />;
}
