import Constants from 'expo-constants';
import { AboutLinks } from '@/components/about/AboutLinks';
import { PlanCard } from '@/components/billing/PlanCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppSection } from '@/components/settings/AppSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { SafetySection } from '@/components/settings/SafetySection';
import { ConsoleLink } from '@/components/status/ConsoleLink';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hasAccess } from '@/domain/member/access';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function SettingsScreen() {
  const isMember = hasAccess(useMe(), 'member');
  return (
    <Screen
      scroll
      header={<Header title={t('settings.title')} back={isMember ? '/profile' : '/'} />}
    >
      {isMember && <PlanCard />}
      <ConsoleLink />
      {isMember && <PrivacySection />}
      {isMember && <SafetySection />}
      <AppSection withDistance={isMember} />
      <AboutLinks />
      <AccountSection />
      <Text variant="small" tone="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
