import { provider } from '@provider/apple/app';
import settings from '@settings';
import { refuse } from '@/domain/errors';
import type { AppleSheet } from './interfaces';

const SCRIPT =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CLOSED = ['popup_closed_by_user', 'user_cancelled_authorize'];

// Fetched only when asked for, so that Apple hears of no other visitor.
async function loadScript(): Promise<void> {
  if ('AppleID' in window) return;
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: SCRIPT, onload, onerror }),
    );
  });
}

const popup: AppleSheet = {
  isAvailable: async () => settings.appleWeb !== undefined,
  async authorize(nonce) {
    const { servicesId, returnUrl } = settings.appleWeb ?? refuse('notConfigured');
    try {
      await loadScript();
      AppleID.auth.init({ clientId: servicesId, redirectURI: returnUrl, nonce, usePopup: true });
      const { authorization } = await AppleID.auth.signIn();
      return { identityToken: authorization.id_token, authorizationCode: authorization.code };
    } catch (failure) {
      const { error } = failure as AppleSignInAPI.SignInErrorI;
      if (error === 'popup_blocked_by_browser') refuse('applePopupBlocked');
      return CLOSED.includes(error) ? null : refuse('appleRefused');
    }
  },
};

export const appleSheet = provider ?? popup;
