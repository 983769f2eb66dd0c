import { router } from 'expo-router';
import { ProfileSections } from '@/components/profile/ProfileSections';
import { ProfileSummary, SUMMARY_AVATAR } from '@/components/profile/ProfileSummary';
import { Refusals } from '@/components/profile/Refusals';
import { SettingsButton } from '@/components/profile/SettingsButton';
import { TrustRows } from '@/components/profile/TrustRows';
import { ConsoleLink } from '@/components/status/ConsoleLink';
import { StrengthMeter } from '@/components/strength/StrengthMeter';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { answersOf } from '@/domain/application/draft';
import { asProposed } from '@/domain/profile/changes';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

const SKELETON = (
  <>
    <SkeletonRows count={1} avatar={SUMMARY_AVATAR} />
    <Skeleton height={148} />
    <Skeleton height={100} />
  </>
);

export function ProfileScreen() {
  return (
    <Screen
      scroll
      header={<Header title={t('common.tabs.profile')} actions={<SettingsButton />} />}
    >
      <QueryState query={useMyProfile()} skeleton={SKELETON}>
        {(profile) =>
          profile && (
            <>
              <ProfileSummary />
              <Refusals profile={profile} />
              <StrengthMeter />
              <TrustRows />
              <ConsoleLink />
              <ProfileSections
                answers={answersOf(asProposed(profile))}
                onEdit={(step) => router.push(`/edit/${step}`)}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
