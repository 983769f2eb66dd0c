import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Contact } from '@/components/about/Contact';
import { DeletionSteps } from '@/components/account/DeletionSteps';
import { AppleButton } from '@/components/signIn/AppleButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { useAppleSignIn } from '@/hooks/signIn/useAppleSignIn';
import { t } from '@/i18n';
import { returnAfterSignIn } from '@/store/deletion';

const andReturn = (signIn: () => void) => () => {
  returnAfterSignIn();
  signIn();
};

export function SignInToDelete() {
  const apple = useAppleSignIn();
  return (
    <Screen
      plum
      scroll
      header={<Header title={t('account.delete.title')} back="/" />}
      footer={
        <>
          <Button
            icon={Smartphone}
            label={t('signIn.welcome.phone')}
            onPress={andReturn(() => router.push('/phone'))}
          />
          {apple.available && <AppleButton loading={apple.busy} onPress={andReturn(apple.start)} />}
        </>
      }
    >
      <Question title={t('account.delete.heading')} hint={t('account.delete.visitor.intro')} />
      <DeletionSteps />
      <Banner icon={Crown} message={t('account.delete.visitor.plan')} />
      <Contact title={t('account.delete.visitor.help')} />
    </Screen>
  );
}
