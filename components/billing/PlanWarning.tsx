import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '@/components/ui/Banner';
import { usePlanWarning } from '@/hooks/billing/usePlanWarning';

export function PlanWarning() {
  const warning = usePlanWarning();
  return warning && <Banner icon={TriangleAlert} message={warning.body} />;
}
