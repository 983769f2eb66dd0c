import { everyPeriod, planName } from '@/components/billing/wording';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { planOf } from '@/domain/billing/plans';

import { PRICES, type Order } from './account';

interface PurchaseSheetProps {
  order: Order;
  buyer: string;
  onFinish: (agreed: boolean) => void;
}

export function PurchaseSheet({ order, buyer, onFinish }: PurchaseSheetProps) {
  const plan = planOf(order.productId)!;
  return (
    <Sheet
      visible
      title="Confirm with the store"
      onClose={() => onFinish(false)}
      footer={<Button label="Subscribe" onPress={() => onFinish(true)} />}
    >
      <Text tone="muted">This store lives on your computer. No money moves.</Text>
      <ListGroup>
        <ListRow
          title={`Akoma ${planName(plan)}`}
          subtitle={`$${PRICES[plan.id]} ${everyPeriod(plan)}, from ${order.starts === 'now' ? 'today' : 'the next renewal'}`}
        />
        <ListRow title="Store account" subtitle={buyer} />
      </ListGroup>
    </Sheet>
  );
}
