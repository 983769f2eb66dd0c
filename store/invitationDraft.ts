import { createStoredAccountStore } from './accountStore';

export const BLANK_INVITATION = { forName: '', words: '' };

export const useInvitationDraft = createStoredAccountStore('invitationDraft', BLANK_INVITATION);
