import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { StyleSheet } from 'react-native';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { Arch } from '@/components/ui/Arch';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CLOSED_PROFILE_KEPT_FOR } from '@/domain/member/status';
import { DAY } from '@/domain/time';
import { useSignOut } from '@/hooks/notifications/useSignOut';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function ClosedScreen() {
  const outcome = useMe().user.status === 'removed' ? 'removed' : 'rejected';
  const signOut = useSignOut();
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={
        <Header>
          <Logo wordmark />
        </Header>
      }
      footer={
        <>
          <Button variant="secondary" label={t('status.signOut')} onPress={signOut} />
          <Button
            variant="danger"
            label={t('status.deleteAccount')}
            onPress={() => router.push('/delete-account')}
          />
        </>
      }
    >
      <Hero level={1} title={t(`status.${outcome}.title`)} message={t(`status.${outcome}.message`)}>
        <Arch centered width={84} height={104}>
          <Icon icon={DoorClosed} size={30} tone="accent" />
        </Arch>
      </Hero>
      <CommitteeNote />
      <Text variant="caption" tone="muted" align="center">
        {t('status.erased', { days: CLOSED_PROFILE_KEPT_FOR / DAY })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
