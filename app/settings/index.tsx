import LogOut from 'lucide-react-native/icons/log-out';
import { PlanCard } from '@/components/billing/PlanCard';
import { IncognitoRow } from '@/components/incognito/IncognitoRow';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { hasAccess } from '@/domain/member/access';
import { useSignOut } from '@/hooks/notifications/useSignOut';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export default function SettingsScreen() {
  const isMember = hasAccess(useMe(), 'member');
  const signOut = useSignOut();
  return (
    <Screen
      scroll
      header={<Header title={t('settings.title')} back={isMember ? '/profile' : '/'} />}
    >
      {isMember && (
        <>
          <PlanCard />
          <SectionLabel title={t('settings.privacy')} />
          <ListGroup>
            <IncognitoRow />
          </ListGroup>
        </>
      )}
      <SectionLabel title={t('settings.account')} />
      <ListGroup>
        <ListRow icon={LogOut} title={t('settings.signOut')} chevron={false} onPress={signOut} />
      </ListGroup>
    </Screen>
  );
}
