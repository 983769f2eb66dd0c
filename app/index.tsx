import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Status } from '@/domain/member/user';
import { useVisitor, type Me } from '@/hooks/session/useMe';
import { isDeletionUnderWay } from '@/store/deletion';

const HOMES: Record<Status, string> = {
  draft: '/application',
  waitlisted: '/waitlist',
  changes_requested: '/waitlist',
  accepted: '/discover',
  rejected: '/closed',
  removed: '/closed',
};

function getHomePath(me: Me | null): string {
  if (isDeletionUnderWay(me !== null)) return '/delete-account';
  if (!me) return '/welcome';
  const { role, status } = me.user;
  return role && status === 'draft' ? '/console' : HOMES[status];
}

export default function Index() {
  const homePath = getHomePath(useVisitor());
  // `homePath` may already be in the stack, and `Redirect` would add a second instance of it.
  useFocusEffect(useCallback(() => router.dismissTo(homePath), [homePath]));
  return null;
}
