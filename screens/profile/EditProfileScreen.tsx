import { Redirect, useLocalSearchParams } from 'expo-router';
import { FormLoader } from '@/components/application/FormLoader';
import { ProfileEditor } from '@/components/profile/ProfileEditor';
import { isStep } from '@/domain/application/steps';
import { useMyProfile } from '@/hooks/session/useMyProfile';

export function EditProfileScreen() {
  const { step } = useLocalSearchParams();
  const query = useMyProfile();
  if (!isStep(step)) return <Redirect href="/profile" />;
  return (
    <FormLoader query={query}>
      {(profile) => profile && <ProfileEditor step={step} profile={profile} />}
    </FormLoader>
  );
}
