import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { OwnPortrait } from '@/components/member/OwnPortrait';
import { VerifiedBadge } from '@/components/selfie/VerifiedBadge';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Hero } from '@/components/ui/Hero';
import { Points } from '@/components/ui/Points';
import { Screen } from '@/components/ui/Screen';
import { messageOf } from '@/domain/errors';
import { selfieStage } from '@/domain/selfie/check';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';
import { mayOpen } from '@/services/photos/pick';

/** Where the person's check stands, whenever there is no pose to answer. */
export function SelfieStatus({ header }: { header: ReactNode }) {
  const stage = selfieStage(useMe().user);
  const goBack = useGoBack('/');
  const start = useChange('selfie.start', { onError: () => undefined });
  const isTheirTurn = stage !== 'waiting' && stage !== 'verified';

  // The camera is asked for first, so that a denial costs none of the day's poses.
  async function askForPose() {
    if (await mayOpen('selfie')) start.mutate({});
  }

  const footer = (
    <>
      <FieldError message={start.error && messageOf(start.error)} />
      <Button
        label={t(`selfie.${stage}.action`)}
        variant={isTheirTurn ? 'primary' : 'secondary'}
        loading={start.isPending}
        onPress={isTheirTurn ? askForPose : goBack}
      />
    </>
  );
  return (
    <Screen scroll header={header} footer={footer}>
      <Hero fills title={t(`selfie.${stage}.title`)} message={t(`selfie.${stage}.message`)}>
        <OwnPortrait share={0.25} halo={stage === 'verified'} />
        {stage === 'verified' && <VerifiedBadge />}
      </Hero>
      <CommitteeNote aboutSelfie />
      {stage !== 'refused' && stage !== 'verified' && (
        <Points
          points={[
            [User, t('selfie.promises.person')],
            [EyeOff, t('selfie.promises.unseen')],
            [Trash, t('selfie.promises.deleted')],
          ]}
        />
      )}
    </Screen>
  );
}
