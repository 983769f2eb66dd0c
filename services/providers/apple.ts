import { provider } from '@provider/apple/app';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { refuse } from '@/domain/errors';
import type { AppleSheet } from './interfaces';

/** The sheet of iOS. It asks for no name and no email address, since Akoma uses neither. */
const systemSheet: AppleSheet = {
  isAvailable: isAvailableAsync,
  authorize: (nonce) =>
    signInAsync({ nonce }).then(
      ({ identityToken, authorizationCode }) =>
        identityToken && authorizationCode
          ? { identityToken, authorizationCode }
          : refuse('appleRefused'),
      ({ code }: { code?: string }) =>
        code === 'ERR_REQUEST_CANCELED' ? null : refuse('appleRefused'),
    ),
};

export const appleSheet = provider ?? systemSheet;
