import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PoseFigure } from '@/components/selfie/PoseFigure';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { radius } from '@/constants/theme';
import { messageOf } from '@/domain/errors';
import { minutesLeft, type SelfieCheck } from '@/domain/selfie/check';
import { useSelfie } from '@/hooks/selfie/useSelfie';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

const WIDEST_PICTURE = 250;
const NARROWEST_PICTURE = 112;
const AROUND_PICTURE = 350;

export function PoseStep({ header, check }: { header: ReactNode; check: SelfieCheck }) {
  const { uri, take, sending } = useSelfie();
  const isSending = sending.isPending || sending.isSuccess;
  const count = minutesLeft(check, useNow());
  const room = useWindowDimensions().height - AROUND_PICTURE;
  const width = Math.min(WIDEST_PICTURE, Math.max(NARROWEST_PICTURE, room / 2));

  const footer = uri ? (
    <>
      <FieldError message={sending.error && messageOf(sending.error)} />
      <Button label={t('selfie.send')} loading={isSending} onPress={() => sending.mutate(uri)} />
      <Button variant="ghost" label={t('selfie.retake')} disabled={isSending} onPress={take} />
    </>
  ) : (
    <Button icon={Camera} label={t('selfie.take')} onPress={take} />
  );
  return (
    <Screen scroll header={header} footer={footer}>
      <Hero
        fills
        title={t(`selfie.poses.${check.pose}`)}
        message={t(uri ? 'selfie.lookOver' : 'selfie.advice')}
      >
        {uri ? (
          <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel={t('selfie.yours')}
            style={[styles.selfie, { width }]}
          />
        ) : (
          <PoseFigure pose={check.pose} width={width} />
        )}
        <Pill tone="gold" icon={Timer} label={t('selfie.minutesLeft', { count })} />
      </Hero>
    </Screen>
  );
}

const styles = StyleSheet.create({ selfie: { aspectRatio: 3 / 4, borderRadius: radius.lg } });
