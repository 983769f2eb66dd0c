import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';

import { toast } from '@/components/ui/toast';
import { askHub } from '@/dev/hub/fromApp';
import { inboxPath, newestCode, type TextMessage } from '@/dev/sms/text';
import { SECOND } from '@/domain/time';

export function useTexts() {
  return useQuery({
    queryKey: ['dev', 'texts'],
    queryFn: () => askHub<TextMessage[]>(inboxPath()),
    refetchInterval: SECOND,
  });
}

export async function copyCode(text: TextMessage) {
  await setStringAsync(newestCode([text]));
  toast('Code copied', { tone: 'success' });
}
