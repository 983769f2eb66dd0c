import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { Banner } from '@/components/ui/Banner';
import { isRefusal, messageOf } from '@/domain/errors';

/** Stays on screen, unlike a toast: it is about money. */
export function StoreProblem({ error }: { error: unknown }) {
  if (!error) return null;
  const message = messageOf(error);
  if (isRefusal(error, 'purchaseCancelled', 'nothingToRestore')) {
    return <Banner tone="neutral" message={message} />;
  }
  if (isRefusal(error, 'purchasePending', 'purchaseUnconfirmed')) {
    return <Banner icon={Clock} message={message} />;
  }
  return <Banner tone="danger" icon={CircleAlert} message={message} />;
}
