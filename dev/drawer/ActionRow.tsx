import { useMutation } from '@tanstack/react-query';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { toast } from '@/components/ui/toast';

interface ActionRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  run: () => Promise<unknown>;
  onDone: () => void;
}

export function ActionRow({ run, onDone, ...row }: ActionRowProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    onSuccess: onDone,
    onError: ({ message }) => toast(message, { tone: 'danger' }),
  });
  return (
    <ListRow {...row} disabled={isPending} trailing={isPending && <Spinner />} onPress={mutate} />
  );
}
