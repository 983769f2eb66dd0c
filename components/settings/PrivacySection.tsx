import { HidingRow } from '@/components/hiding/HidingRow';
import { IncognitoRow } from '@/components/incognito/IncognitoRow';
import { PauseOnLapseRow } from '@/components/pause/PauseOnLapseRow';
import { PauseRow } from '@/components/pause/PauseRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIncognito } from '@/hooks/incognito/useIncognito';
import { t } from '@/i18n';

export function PrivacySection() {
  const incognito = useIncognito();
  return (
    <>
      <SectionLabel title={t('settings.privacy')} />
      <ListGroup>
        <PauseRow of="member" />
        <IncognitoRow />
        {incognito.on && <PauseOnLapseRow />}
        <HidingRow />
      </ListGroup>
    </>
  );
}
