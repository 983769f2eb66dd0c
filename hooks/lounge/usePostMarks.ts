import { useMutation, type InfiniteData } from '@tanstack/react-query';
import type { PostView } from '@/domain/lounge/post';
import { showError } from '@/hooks/server/useChange';
import { call } from '@/services/api';
import { haptics } from '@/services/haptics';
import { queryClient } from '@/services/queryClient';
import { LOUNGE_LISTS, refreshLounge } from './useLoungePages';

type Pages = InfiniteData<{ items: PostView[]; thread?: PostView }>;

interface Marking {
  name: 'lounge.appreciate' | 'lounge.follow';
  on: boolean;
  before: PostView;
  change: Partial<PostView>;
}

const MARKS = 'loungeMarks';

function show(post: PostView): void {
  const swap = (each: PostView) => (each.id === post.id ? post : each);
  const swapIn = (data: Pages): Pages => ({
    ...data,
    pages: data.pages.map(({ items, thread, ...page }) => ({
      ...page,
      items: items.map(swap),
      thread: thread && swap(thread),
    })),
  });
  for (const name of LOUNGE_LISTS) {
    void queryClient.cancelQueries({ queryKey: [name] });
    queryClient.setQueriesData<Pages>({ queryKey: [name] }, (data) => data && swapIn(data));
  }
}

/** Appreciating and following show at once, go out in order, and are taken back if refused. */
export function usePostMarks(before: PostView) {
  const { mutate } = useMutation({
    mutationKey: [MARKS],
    scope: { id: MARKS },
    mutationFn: ({ name, on, before: { id } }: Marking) => call(name, { postId: id, on }),
    onMutate(marking) {
      haptics.select();
      show({ ...marking.before, ...marking.change });
    },
    onError(error, marking) {
      show(marking.before);
      showError(error);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: [MARKS] }) === 1) void refreshLounge();
    },
  });

  return {
    toggleAppreciation() {
      const on = !before.appreciated;
      const change = { appreciated: on, appreciations: before.appreciations + (on ? 1 : -1) };
      mutate({ name: 'lounge.appreciate', on, before, change });
    },
    toggleFollowing() {
      const on = !before.following;
      mutate({ name: 'lounge.follow', on, before, change: { following: on } });
    },
  };
}
