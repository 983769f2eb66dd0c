import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Choice } from '@/components/ui/Choice';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting, and opens a sheet of its options. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { icon, title, options, labelOf, value, onChange } = props;
  const [open, setOpen] = useState(false);

  function choose(option: Value) {
    onChange(option);
    setOpen(false);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={labelOf(value)} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <ListGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <Choice
              key={option}
              title={labelOf(option)}
              checked={option === value}
              onPress={() => choose(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
