import { useState } from 'react';
import { MemberReportSheet } from '@/components/safety/MemberReportSheet';
import { SafetyButton, type SafetyButtonProps } from '@/components/safety/SafetyButton';

/** The "…" button of a chat or a profile, with all that reporting and blocking take. */
export function SafetyMenu(props: Omit<SafetyButtonProps, 'onReport'>) {
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <SafetyButton {...props} onReport={() => setReporting(true)} />
      <MemberReportSheet
        offersBlock
        member={reporting ? props.member : null}
        onClose={() => setReporting(false)}
        onBlocked={props.onBlocked}
      />
    </>
  );
}
