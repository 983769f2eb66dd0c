import { useEffect, useReducer, useRef } from 'react';
import { partnerIn } from '@/domain/chat/match';
import type { Match } from '@/domain/chat/records';
import { isTyping, TYPING_LASTS, type Typing } from '@/domain/chat/typing';
import { useLiveDocument } from '@/hooks/server/useLive';
import { useMe } from '@/hooks/session/useMe';
import { typingPath } from '@/services/chat/sources';
import { serverNow } from '@/services/clock';
import { saveOwnDocument } from '@/services/ownDocuments';

export function usePartnerTyping(match: Match, lastWroteAt: number): boolean {
  const path = typingPath(match.id, partnerIn(match, useMe().id));
  const until = useLiveDocument<Typing>(path).data?.until ?? 0;
  const [looks, lookAgain] = useReducer((count: number) => count + 1, 0);
  const typing = isTyping({ until }, lastWroteAt, serverNow());

  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(lookAgain, until - serverNow());
    return () => clearTimeout(timer);
  }, [typing, until, looks]);

  return typing;
}

/** `signal` is for every keystroke, and `end` for when the message has gone. */
export function useOwnTyping(matchId: string) {
  const { id } = useMe();
  const renewAt = useRef(0);
  return {
    signal() {
      const now = serverNow();
      if (now < renewAt.current) return;
      renewAt.current = now + TYPING_LASTS / 2;
      // Nothing is lost if this never arrives.
      saveOwnDocument<Typing>(typingPath(matchId, id), { until: now + TYPING_LASTS }).catch(
        () => {},
      );
    },
    end() {
      renewAt.current = 0;
    },
  };
}
