import { Curtain } from '@/components/shell/Curtain';
import { ErrorState } from '@/components/ui/ErrorState';
import { useScreens, type Screens } from '@/hooks/shell/useScreens';
import { t } from '@/i18n';

export function routeTo(name: keyof Screens) {
  return function Route() {
    const { screens, retry } = useScreens(true);
    const Screen = screens?.[name];
    if (Screen) return <Screen />;
    return (
      <Curtain>{retry && <ErrorState message={t('errors.unreachable')} onRetry={retry} />}</Curtain>
    );
  };
}
