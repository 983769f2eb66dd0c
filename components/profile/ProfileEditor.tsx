import Info from 'lucide-react-native/icons/info';
import { StepEditor } from '@/components/application/StepEditor';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Step } from '@/domain/application/steps';
import { MOVE_RULES } from '@/domain/profile/moving';
import type { Profile } from '@/domain/profile/profile';
import { useProfileEditor } from '@/hooks/profile/useProfileEditor';
import { t } from '@/i18n';

const STEPS_WITH_A_RULE = ['name', 'birthdate', 'photos', 'city'] as const;

export function ProfileEditor({ step, profile }: { step: Step; profile: Profile }) {
  const { form, saving } = useProfileEditor(step, profile);
  const ruled = STEPS_WITH_A_RULE.find((known) => known === step);
  return (
    <StepEditor
      step={step}
      form={form}
      back="/profile"
      footer={<Button label={t('common.save')} loading={saving} onPress={form.finish} />}
    >
      {ruled && <Banner icon={Info} message={t(`profile.notes.${ruled}`, MOVE_RULES)} />}
    </StepEditor>
  );
}
