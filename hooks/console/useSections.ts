import { usePathname } from 'expo-router';
import { SECTIONS } from '@/components/console/sections';
import { hasAccess } from '@/domain/member/access';
import { useMe } from '@/hooks/session/useMe';

/** The sections that the signed-in person's role opens, and the name of the one on screen. */
export function useSections() {
  const me = useMe();
  return {
    sections: SECTIONS.filter(({ access }) => hasAccess(me, access)),
    current: usePathname().split('/')[2] ?? 'index',
  };
}
