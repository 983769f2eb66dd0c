import { provider as push } from '@provider/push/app';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { toast } from '@/components/ui/toast';
import { handPushTokenTo } from '@/services/notifications/token';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

/** Brings pushes to the open app. That takes no permission: only the system's own banners do. */
export function PushListener() {
  const userId = useSession((session) => session.userId);
  const connected = useConnection(({ online, reachable }) => online && reachable);
  const pathname = usePathname();
  const openPath = useRef(pathname);

  useEffect(() => {
    openPath.current = pathname;
  }, [pathname]);
  useEffect(() => {
    if (connected && userId !== undefined) handPushTokenTo(userId);
  }, [connected, userId]);
  useEffect(() => {
    if (!userId) return;
    return push?.onMessage(({ title, body, path }, opened) => {
      if (path === openPath.current) return;
      const open = () => router.navigate(path);
      if (opened) open();
      else toast(body, { title, onPress: open });
    });
  }, [userId]);

  return null;
}
