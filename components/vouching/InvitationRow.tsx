import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { ListRow } from '@/components/ui/ListRow';
import { INVITATIONS_A_MONTH } from '@/domain/vouching/invitation';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

/** Leads a member to their invitations, and an applicant to entering one. */
export function InvitationRow() {
  const { status, vouched } = useMe().user;
  const isMember = status === 'accepted';
  const asApplicant = vouched ? 'entered' : 'enter';
  const part = isMember ? 'offer' : asApplicant;
  return (
    <ListRow
      icon={HeartHandshake}
      title={t(`vouching.${part}.row`)}
      subtitle={t(`vouching.${part}.hint`, { limit: INVITATIONS_A_MONTH })}
      onPress={() => router.push(isMember ? '/invitations' : '/invitation')}
    />
  );
}
