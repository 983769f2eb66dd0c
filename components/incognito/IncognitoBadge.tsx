import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState } from 'react';
import { IncognitoSheet } from '@/components/incognito/IncognitoSheet';
import { Chip } from '@/components/ui/Chip';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { t } from '@/i18n';

export function IncognitoBadge() {
  const { on } = useIncognito();
  const [open, setOpen] = useState(false);
  return (
    <>
      {on && (
        <Chip icon={VenetianMask} label={t('incognito.title')} onPress={() => setOpen(true)} />
      )}
      <IncognitoSheet visible={open && on} onClose={() => setOpen(false)} />
    </>
  );
}
