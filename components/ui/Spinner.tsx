import { ActivityIndicator } from '@/components/ui/indicators';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

export function Spinner({ size = 20, color }: { size?: number; color?: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('ui.loading')} size={size} color={color ?? colors.accent} />
  );
}
