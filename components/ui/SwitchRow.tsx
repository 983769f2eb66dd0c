import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SwitchTrack, type SwitchState } from '@/components/ui/Switch';

type SwitchRowProps = SwitchState & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>;

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack on={value} />}
    />
  );
}
