import { PoseStep } from '@/components/selfie/PoseStep';
import { SelfieStatus } from '@/components/selfie/SelfieStatus';
import { Header } from '@/components/ui/Header';
import { openCheck, poseExpiry } from '@/domain/selfie/check';
import { useMe } from '@/hooks/session/useMe';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

export function SelfieScreen() {
  const { selfie } = useMe().user;
  const check = openCheck(selfie, useNow(selfie ? poseExpiry(selfie) : undefined));
  const header = <Header title={t('selfie.title')} back="/" />;
  return check ? <PoseStep header={header} check={check} /> : <SelfieStatus header={header} />;
}
