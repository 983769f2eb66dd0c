import { Redirect, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { EnableNotificationsRow } from '@/components/notifications/EnableNotificationsRow';
import { SettingsButton } from '@/components/profile/SettingsButton';
import { TrustRows } from '@/components/profile/TrustRows';
import { ArrivalChoices } from '@/components/status/ArrivalChoices';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { ConsoleLink } from '@/components/status/ConsoleLink';
import { StatusPortrait } from '@/components/status/StatusPortrait';
import { StatusTimeline } from '@/components/status/StatusTimeline';
import { StrengthMeter } from '@/components/strength/StrengthMeter';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function StatusScreen() {
  const { status } = useMe().user;
  if (status !== 'waitlisted' && status !== 'changes_requested')
    return <Redirect href="/application" />;

  return (
    <Screen
      scroll
      header={
        <Header actions={<SettingsButton />}>
          <Logo wordmark />
        </Header>
      }
      footer={
        <Button
          variant={status === 'waitlisted' ? 'secondary' : 'primary'}
          icon={Pencil}
          label={t(`status.${status}.action`)}
          onPress={() => router.push('/application')}
        />
      }
    >
      <StatusPortrait status={status} />
      <CommitteeNote />
      <StatusTimeline />
      <StrengthMeter />
      <TrustRows>
        <EnableNotificationsRow />
      </TrustRows>
      <ArrivalChoices />
      <ConsoleLink />
    </Screen>
  );
}
