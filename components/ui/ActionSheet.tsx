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
  const choose = (action: SheetAction) => {
    sheet.onClose();
    action.onPress();
  };
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} chevron={false} onPress={() => choose(action)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
