import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { PostFields } from '@/components/lounge/PostFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { PostView } from '@/domain/lounge/post';
import { useDraft } from '@/hooks/lounge/useDraft';
import { t } from '@/i18n';
import { call } from '@/services/api';

interface EditSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  post: PostView;
}

export function EditSheet({ post, ...sheet }: EditSheetProps) {
  const titled = post.parentId === null;
  const draft = useDraft(`edit/${post.id}`, {
    start: { title: post.title, body: post.body },
    send: ({ title, body }) =>
      call('lounge.edit', { postId: post.id, body, ...(titled && { title }) }),
    onSent: sheet.onClose,
  });
  return (
    <Sheet
      {...sheet}
      title={t('lounge.menu.edit')}
      action={
        draft.isKept ? { label: t('lounge.form.discard'), onPress: draft.discard } : undefined
      }
      footer={
        <>
          <FieldError message={draft.errorOf()} />
          <Button label={t('common.save')} loading={draft.isPending} onPress={draft.submit} />
        </>
      }
    >
      {post.nameReturns && <Banner icon={VenetianMask} message={t('lounge.form.nameReturns')} />}
      <PostFields draft={draft} titled={titled} />
    </Sheet>
  );
}
