import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/domain/errors';
import { call, type InputOf, type OperationName, type ReplyOf } from '@/services/api';
import { refresh } from './useCall';

export const showError = (error: unknown) => toast(messageOf(error), { tone: 'danger' });

interface ChangeOptions<Name extends OperationName> {
  /** The operations whose replies this change outdates. */
  refreshes?: OperationName[];
  onSuccess?(reply: ReplyOf<Name>, input: InputOf<Name>): void;
  /** A toast, unless the screen shows the refusal itself. */
  onError?(error: Error, input: InputOf<Name>): void;
}

/** Changes something through a server operation. */
export function useChange<Name extends OperationName>(
  name: Name,
  { refreshes = [], onSuccess, onError = showError }: ChangeOptions<Name> = {},
) {
  return useMutation<ReplyOf<Name>, Error, InputOf<Name>>({
    mutationFn: (input) => call(name, input),
    onSuccess(reply, input) {
      void refresh(...refreshes);
      onSuccess?.(reply, input);
    },
    onError: (error, input) => onError(error, input),
  });
}
