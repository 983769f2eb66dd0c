import { useState } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EVIDENCE_MESSAGES } from '@/domain/safety/report';
import type { ReportForm } from '@/domain/safety/schema';
import { changeBlock, type NamedMember } from '@/hooks/safety/block';
import { useLingering } from '@/hooks/ui/useLingering';
import { t } from '@/i18n';
import { call } from '@/services/api';

interface MemberReportSheetProps {
  /** Null while it is closed. */
  member: NamedMember | null;
  offersBlock?: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export function MemberReportSheet(props: MemberReportSheetProps) {
  const { offersBlock = false, onClose, onBlocked } = props;
  const member = useLingering(props.member);
  const [blocks, setBlocks] = useState(offersBlock);
  if (!member) return null;

  const send = async (report: ReportForm) => {
    await call('safety.report', { ...report, targetId: member.id });
    if (!blocks) return;
    await changeBlock('block', member.id);
    onBlocked?.();
  };

  return (
    <ReportSheet
      visible={props.member !== null}
      onClose={onClose}
      title={t('safety.report.title', { name: member.firstName })}
      hint={t('safety.report.evidence', { messages: EVIDENCE_MESSAGES })}
      subjectId={member.id}
      send={send}
    >
      {offersBlock && (
        <ListGroup>
          <SwitchRow title={t('safety.block.also')} value={blocks} onChange={setBlocks} />
        </ListGroup>
      )}
    </ReportSheet>
  );
}
