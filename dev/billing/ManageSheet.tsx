import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';

import { useStoreAccount } from './device';
import { describePlan, planRows } from './planRows';

export function ManageSheet({ close }: { close: () => void }) {
  return (
    <Sheet visible title="Store subscriptions" onClose={close}>
      <QueryState query={useStoreAccount()} skeleton={<SkeletonRows count={2} />}>
        {(account) => (
          <ListGroup>
            <ListRow title={account.name} subtitle={describePlan(account)} />
            {planRows(account, ['resume', 'cancel'], close)}
          </ListGroup>
        )}
      </QueryState>
    </Sheet>
  );
}
