import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { usePlanWarning } from '@/hooks/billing/usePlanWarning';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { usePause } from '@/hooks/pause/usePause';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

/** Says that incognito is about to end, or has, for a member whom no push may have reached. */
export function IncognitoNotices() {
  const { on, lapsed } = useIncognito();
  const { title, body } = usePlanWarning() ?? {};
  useEffect(() => {
    if (!on || !body) return;
    toast(body, { title, onPress: () => router.navigate('/settings/subscription') });
  }, [on, title, body]);
  return lapsed ? <LapseSheet /> : null;
}

function LapseSheet() {
  const { setOn } = useIncognito();
  const paused = usePause().on;
  const [open, setOpen] = useState(true);
  // If the server does not hear of it, the member is simply told again next time.
  const { mutate } = useChange('incognito.acknowledgeLapse', { onError: () => undefined });
  const acknowledge = () => {
    setOpen(false);
    mutate({});
  };
  const turnOn = () => {
    acknowledge();
    void setOn(true);
  };

  return (
    <Sheet
      visible={open}
      onClose={acknowledge}
      title={t('incognito.ended.title')}
      footer={
        <>
          <Button label={t('incognito.ended.acknowledge')} onPress={acknowledge} />
          <Button variant="ghost" label={t('incognito.ended.turnOn')} onPress={turnOn} />
        </>
      }
    >
      <Text>{t(paused ? 'pause.afterLapse' : 'incognito.ended.body')}</Text>
      <Banner icon={Eye} message={t('incognito.ended.staysOff')} />
    </Sheet>
  );
}
