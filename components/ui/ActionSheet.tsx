import { useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

export interface SheetAction extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'danger'> {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  // A new key drops the menu at once, so that the focus passes cleanly to what the choice opens.
  const [round, setRound] = useState(0);
  const choose = (action: SheetAction) => {
    sheet.onClose();
    setRound(round + 1);
    action.onPress();
  };
  return (
    <Sheet key={round} {...sheet}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} chevron={false} onPress={() => choose(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
