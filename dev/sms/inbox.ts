import { askHubAsServer } from '@/dev/hub/fromServer';

import { inboxPath, newestCode, type TextMessage } from './text';

/** Newest first. */
export const textsTo = (phone: string) => askHubAsServer<TextMessage[]>(inboxPath(phone));

export const codeSentTo = async (phone: string) => newestCode(await textsTo(phone));
