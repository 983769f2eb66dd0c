import type { MovableProps } from '@/components/photos/Movable';
import { PhotoCell } from '@/components/photos/PhotoGrid';

const PLACE = 'application/x-akoma-photo';

/** The browser's own drag and drop. */
export function Movable({ index, onMove, children }: MovableProps) {
  return (
    <PhotoCell>
      <div
        draggable
        onDragStart={({ dataTransfer }) => dataTransfer.setData(PLACE, String(index))}
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => {
          event.preventDefault();
          const from = event.dataTransfer.getData(PLACE);
          if (from) onMove(Number(from), index);
        }}
        style={{ display: 'flex', flex: 1 }}
      >
        {children}
      </div>
    </PhotoCell>
  );
}
