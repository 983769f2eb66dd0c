import { SettingsButton } from '@/components/profile/SettingsButton';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { STEPS } from '@/domain/application/steps';
import { t } from '@/i18n';

/** The first step has no way back, so it offers Settings, where a person signs out. */
export function StepHeader({ index }: { index: number }) {
  const previous = STEPS[index - 1];
  return (
    <Header
      back={previous && `/application/${previous}`}
      actions={
        <>
          <Text variant="caption" tone="muted">
            {t('application.position', { number: index + 1, total: STEPS.length })}
          </Text>
          {!previous && <SettingsButton />}
        </>
      }
    >
      <ProgressBar label={t('application.progress')} value={(index + 1) / STEPS.length} />
    </Header>
  );
}
