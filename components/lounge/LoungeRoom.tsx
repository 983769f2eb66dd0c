import type { ReactNode } from 'react';
import { Paywall } from '@/components/billing/Paywall';
import { PostMenuHost } from '@/components/lounge/PostMenu';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { hasAccess } from '@/domain/member/access';
import { useMe } from '@/hooks/session/useMe';

interface LoungeRoomProps {
  /** The way out of a screen that is not the tab. */
  onLeave?: () => void;
  children: ReactNode;
}

/** Around each screen of the Lounge. The paywall takes its place the moment VIP ends. */
export function LoungeRoom({ onLeave, children }: LoungeRoomProps) {
  if (!hasAccess(useMe(), 'vip')) return <Paywall reason="lounge" onClose={onLeave} />;
  return (
    <ThemeScope name="plum">
      <PostMenuHost onThreadGone={onLeave}>{children}</PostMenuHost>
    </ThemeScope>
  );
}
