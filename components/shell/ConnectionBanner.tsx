import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { t } from '@/i18n';
import { reconnect } from '@/services/reconnect';
import { useConnection } from '@/store/connection';

/** Sits above every screen while the phone is offline or the server does not answer. */
export function ConnectionBanner({ children }: PropsWithChildren) {
  const { online, reachable } = useConnection();
  const insets = useSafeAreaInsets();
  const shown = !online || !reachable;
  const content = online
    ? {
        icon: CloudOff,
        message: t('common.unreachableBanner'),
        action: { label: t('common.retry'), onPress: reconnect },
      }
    : { icon: WifiOff, message: t('common.offlineBanner') };

  return (
    <>
      {shown && <Banner {...content} style={{ borderRadius: 0, paddingTop: insets.top }} />}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
