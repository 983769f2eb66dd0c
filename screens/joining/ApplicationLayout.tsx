import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { PlainStack } from '@/components/shell/PlainStack';
import { useDraftSaving } from '@/hooks/application/useDraft';
import { useMe } from '@/hooks/session/useMe';

export function ApplicationLayout() {
  const { status } = useMe().user;
  const [statusOnEntry] = useState(status);
  useDraftSaving();
  // Both a submission and a note from the committee lead to Status.
  useEffect(() => {
    if (status !== statusOnEntry) router.dismissTo('/waitlist');
  }, [status, statusOnEntry]);
  return <PlainStack />;
}
