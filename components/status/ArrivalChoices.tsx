import { HidingRow } from '@/components/hiding/HidingRow';
import { PauseRow } from '@/components/pause/PauseRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

/** Acceptance can come at any hour, so an applicant says beforehand who may then see them. */
export function ArrivalChoices() {
  return (
    <>
      <SectionLabel title={t('pause.onceIn')} />
      <ListGroup>
        <PauseRow of="applicant" />
        <HidingRow />
      </ListGroup>
    </>
  );
}
