import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Photo } from '@/components/media/Photo';
import { Fact } from '@/components/member/Fact';
import { PictureWithWords } from '@/components/selfie/PictureWithWords';
import { VerifiedBadge } from '@/components/selfie/VerifiedBadge';
import { CommitteeNote } from '@/components/status/CommitteeNote';
import { Arch } from '@/components/ui/Arch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { messageOf } from '@/domain/errors';
import { selfieStage } from '@/domain/selfie/check';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';
import { mayOpen } from '@/services/photos/pick';

/** Where the person's check stands, whenever there is no pose to answer. */
export function SelfieStatus({ header }: { header: ReactNode }) {
  const stage = selfieStage(useMe().user);
  const photo = useMyCard()?.photos[0];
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
      <PictureWithWords title={t(`selfie.${stage}.title`)} message={t(`selfie.${stage}.message`)}>
        <Arch width={168} height={210}>
          {photo && <Photo photo={photo} />}
        </Arch>
        {stage === 'verified' && <VerifiedBadge />}
      </PictureWithWords>
      <CommitteeNote aboutSelfie />
      {stage !== 'refused' && stage !== 'verified' && (
        <Card>
          <Fact icon={User} text={t('selfie.promises.person')} />
          <Fact icon={EyeOff} text={t('selfie.promises.unseen')} />
          <Fact icon={Trash} text={t('selfie.promises.deleted')} />
        </Card>
      )}
    </Screen>
  );
}
