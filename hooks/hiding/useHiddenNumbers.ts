import { confirm } from '@/components/ui/confirm';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { useEndings } from '@/store/hiding';

function forgetEndings(keys: string[]): void {
  useEndings.setState(({ endings }) => ({
    endings: Object.fromEntries(Object.entries(endings).filter(([key]) => !keys.includes(key))),
  }));
}

export function useHiddenNumbers() {
  const all = useMe().user.hiddenNumbers;
  const { endings } = useEndings();
  const { mutate } = useChange('hiding.remove', {
    onSuccess: (_, { keys }) => forgetEndings(keys),
  });

  async function remove(keys: string[]) {
    const count = keys.length;
    const sure = await confirm({
      title: t('hiding.remove.title', { count }),
      message: t('hiding.remove.message', { count }),
      confirmLabel: t('hiding.remove.action'),
      destructive: true,
    });
    if (sure) mutate({ keys });
  }

  const known = all.flatMap((key) => (endings[key] ? { key, ending: endings[key] } : []));
  return { all, known, remove };
}
