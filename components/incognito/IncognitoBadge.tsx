import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState } from 'react';
import { IncognitoSheet } from '@/components/incognito/IncognitoSheet';
import { Chip } from '@/components/ui/Chip';
import { usePlanWarning } from '@/hooks/billing/usePlanWarning';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { t } from '@/i18n';

export function IncognitoBadge() {
  const { on } = useIncognito();
  const tone = usePlanWarning() ? 'gold' : 'neutral';
  const [open, setOpen] = useState(false);
  return (
    <>
      {on && (
        <Chip
          tone={tone}
          icon={VenetianMask}
          label={t('incognito.title')}
          onPress={() => setOpen(true)}
        />
      )}
      <IncognitoSheet visible={open && on} onClose={() => setOpen(false)} />
    </>
  );
}
