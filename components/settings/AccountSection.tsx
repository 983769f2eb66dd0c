import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSignOut } from '@/hooks/notifications/useSignOut';
import { t } from '@/i18n';

export function AccountSection() {
  const signOut = useSignOut();
  return (
    <>
      <SectionLabel title={t('settings.account')} />
      <ListGroup>
        <ListRow
          icon={Download}
          title={t('account.export.title')}
          onPress={() => router.push('/export')}
        />
        <ListRow icon={LogOut} title={t('settings.signOut')} chevron={false} onPress={signOut} />
        <ListRow
          danger
          icon={Trash}
          title={t('account.delete.title')}
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
    </>
  );
}
