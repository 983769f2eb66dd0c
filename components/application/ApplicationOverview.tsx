import { router } from 'expo-router';
import { SubmitBar } from '@/components/application/SubmitBar';
import { ProfileSections } from '@/components/profile/ProfileSections';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { Answers } from '@/domain/application/draft';
import { useSubmit } from '@/hooks/application/useSubmit';
import { t } from '@/i18n';

interface ApplicationOverviewProps {
  status: 'waitlisted' | 'changes_requested';
  answers: Answers;
}

/** A submitted application at a glance, so that changing one answer does not take ten steps. */
export function ApplicationOverview({ status, answers }: ApplicationOverviewProps) {
  const { submit, submitting } = useSubmit(answers, () => {
    toast(t('application.overview.updated'), { tone: 'success' });
    router.dismissTo('/waitlist');
  });
  return (
    <Screen
      scroll
      header={<Header title={t('application.overview.title')} back="/waitlist" />}
      footer={
        <SubmitBar
          answers={answers}
          label={t(`application.overview.${status}.action`)}
          loading={submitting}
          onPress={submit}
        />
      }
    >
      <Text tone="muted">{t(`application.overview.${status}.hint`)}</Text>
      <CommitteeNote />
      <ProfileSections answers={answers} onEdit={(step) => router.push(`/application/${step}`)} />
    </Screen>
  );
}
