import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, useState, type ReactNode } from 'react';
import { EditSheet } from '@/components/lounge/EditSheet';
import { authorName } from '@/components/lounge/wording';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { PostView } from '@/domain/lounge/post';
import { askToDelete, askToMute } from '@/hooks/lounge/postActions';
import { refreshLounge } from '@/hooks/lounge/useLoungePages';
import { askToBlock } from '@/hooks/safety/block';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call } from '@/services/api';

type Step = 'menu' | 'edit' | 'report' | 'closed';

interface Opening {
  post: PostView;
  step: Step;
}

interface HostProps {
  onThreadGone?: () => void;
}

export const PostMenuContext = createContext<(opening: Opening) => void>(() => {});

/** One menu for the whole screen, since a list reuses its rows for other posts. */
export function PostMenuHost({ children, ...props }: HostProps & { children: ReactNode }) {
  const [opening, open] = useState<Opening>();
  return (
    <PostMenuContext value={open}>
      {children}
      {opening && (
        <PostMenu
          key={opening.post.id}
          {...opening}
          {...props}
          goTo={(step) => open({ ...opening, step })}
        />
      )}
    </PostMenuContext>
  );
}

function PostMenu(props: Opening & HostProps & { goTo: (step: Step) => void }) {
  const { post, step, goTo, onThreadGone } = props;
  const { author } = post;
  const sheet = (name: Step) => ({ visible: step === name, onClose: () => goTo('closed') });

  async function putAway(asking: Promise<boolean>) {
    if (!(await asking.catch(showError))) return;
    if (post.parentId === null) onThreadGone?.();
    void refreshLounge();
  }

  const own = [
    { title: t('lounge.menu.edit'), icon: PenLine, onPress: () => goTo('edit') },
    {
      title: t('lounge.menu.delete'),
      icon: Trash,
      danger: true,
      onPress: () => putAway(askToDelete(post)),
    },
  ];
  const block =
    typeof author === 'object'
      ? {
          title: t('lounge.menu.block', { name: author.firstName }),
          onPress: () => putAway(askToBlock(author)),
        }
      : {
          title: t('lounge.mute.action'),
          subtitle: t('lounge.mute.hint'),
          onPress: () => putAway(askToMute(post)),
        };
  const others = [
    { title: t('lounge.menu.report'), icon: Flag, onPress: () => goTo('report') },
    { ...block, icon: Ban, danger: true },
  ];

  return (
    <>
      <ActionSheet
        {...sheet('menu')}
        title={post.mine ? t('lounge.menu.mine') : authorName(post)}
        actions={post.mine ? own : others}
      />
      <EditSheet {...sheet('edit')} post={post} />
      <ReportSheet
        {...sheet('report')}
        title={t('lounge.menu.report')}
        hint={t('lounge.menu.reportHint')}
        subjectId={post.id}
        send={(report) => call('lounge.report', { ...report, postId: post.id })}
      />
    </>
  );
}
