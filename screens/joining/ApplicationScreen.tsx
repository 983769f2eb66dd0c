import { Redirect } from 'expo-router';
import { ApplicationOverview } from '@/components/application/ApplicationOverview';
import { FormLoader } from '@/components/application/FormLoader';
import { STEPS } from '@/domain/application/steps';
import { useDraft } from '@/hooks/application/useDraft';
import { useMe } from '@/hooks/session/useMe';

export function ApplicationScreen() {
  const { status } = useMe().user;
  return (
    <FormLoader query={useDraft()}>
      {(draft) =>
        status === 'waitlisted' || status === 'changes_requested' ? (
          <ApplicationOverview status={status} answers={draft} />
        ) : (
          <Redirect href={`/application/${STEPS[draft.step ?? 0] ?? STEPS[0]}`} />
        )
      }
    </FormLoader>
  );
}
