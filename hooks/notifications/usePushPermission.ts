import { useQuery } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import { t } from '@/i18n';
import {
  askPermission,
  openPermissionSettings,
  readPermission,
} from '@/services/notifications/permission';

/** Read again whenever the app comes to the front, as it does on the way back from Settings. */
export function usePushPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: readPermission,
    networkMode: 'always',
    staleTime: 0,
  });

  async function enable() {
    if (permission !== 'denied') await askPermission();
    else if (openPermissionSettings) await openPermissionSettings();
    else toast(t('notifications.allowInBrowser'));
    await refetch();
  }

  return { permission, enable };
}
