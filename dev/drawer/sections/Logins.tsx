import { useQuery } from '@tanstack/react-query';

import type { Login } from '@/dev/community/routes';
import { askHub } from '@/dev/hub/fromApp';
import { inboxPath, newestCode } from '@/dev/sms/text';
import { call } from '@/services/api';
import { signIn } from '@/services/session';

import { ActionRow } from '../ActionRow';
import { Section, type SectionProps } from '../Section';

async function signInByText(phone: string) {
  await call('signIn.sendCode', { phone });
  const code = newestCode(await askHub(inboxPath(phone)));
  const { token } = await call('signIn.verifyCode', { phone, code });
  await signIn(token);
}

export function Logins({ close }: SectionProps) {
  const { data: logins } = useQuery({
    queryKey: ['dev', 'logins'],
    queryFn: () => askHub<Login[]>('/community/logins'),
  });
  if (!logins) return null;
  return (
    <Section title="Sign in as">
      {logins.map(({ name, kind, phone }) => (
        <ActionRow
          key={name}
          title={name}
          subtitle={kind}
          run={() => signInByText(phone)}
          onDone={close}
        />
      ))}
    </Section>
  );
}
