import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { Curtain } from '@/components/shell/Curtain';
import { ErrorState } from '@/components/ui/ErrorState';
import { useCall } from '@/hooks/server/useCall';
import { MeContext, useAccount } from '@/hooks/session/useMe';
import { useAppFonts } from '@/hooks/ui/useAppFonts';
import { reconnect } from '@/services/reconnect';
import { signOut } from '@/services/session';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

/** Holds the app back until it is known who is here, so that no guard judges a link too early. */
export function AccountGate({ children }: PropsWithChildren) {
  const fontsReady = useAppFonts();
  const userId = useSession((session) => session.userId);
  const online = useConnection((connection) => connection.online);
  const { me, isGone, error } = useAccount();
  // A plan ends by the server's clock, which the app learns from any answer.
  useCall('members.ping', me?.entitlement ? {} : null, { staleTime: Infinity });

  useEffect(() => {
    if (isGone) void signOut();
  }, [isGone]);
  useEffect(() => {
    if (fontsReady) hideSplash();
  }, [fontsReady]);

  if (!fontsReady) return <Curtain />;
  if (me || userId === null) return <MeContext value={me}>{children}</MeContext>;
  const isStuck = userId && (error || !online);
  return (
    <Curtain>
      {isStuck ? (
        <ErrorState offline={!online} message={error?.message} onRetry={reconnect} />
      ) : null}
    </Curtain>
  );
}
