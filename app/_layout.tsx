import { provider as ProviderOverlay } from '@provider/overlay/app';
import { QueryClientProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { PushListener } from '@/components/notifications/PushListener';
import { AccountGate } from '@/components/shell/AccountGate';
import { ConnectionBanner } from '@/components/shell/ConnectionBanner';
import { GuardedStack } from '@/components/shell/GuardedStack';
import { AppFrame } from '@/components/ui/AppFrame';
import { UiProvider } from '@/components/ui/UiProvider';
import { watchDevice } from '@/services/device';
import { queryClient } from '@/services/queryClient';
import { startSession } from '@/services/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void preventAutoHideAsync();
watchDevice();
startSession();

export default function RootLayout() {
  const inConsole = usePathname().startsWith('/console');
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <AppFrame wide={inConsole}>
          <AccountGate>
            <ConnectionBanner>
              <GuardedStack />
            </ConnectionBanner>
            <PushListener />
            {ProviderOverlay && <ProviderOverlay />}
          </AccountGate>
        </AppFrame>
      </UiProvider>
    </QueryClientProvider>
  );
}
