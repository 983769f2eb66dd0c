import { appleSheet } from '@/services/providers/apple.web';

jest.mock('@settings', () => ({
  appleWeb: { servicesId: 'app.akoma.web', returnUrl: 'https://akoma.example' },
}));

const auth = { init: jest.fn(), signIn: jest.fn() };
window.AppleID = { auth };

test('in a browser, Apple gets the server’s nonce, and its answer becomes a credential', async () => {
  auth.signIn.mockResolvedValue({ authorization: { id_token: 'token', code: 'code' } });
  expect(await appleSheet.authorize('once')).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
  });
  expect(auth.init).toHaveBeenCalledWith({
    clientId: 'app.akoma.web',
    redirectURI: 'https://akoma.example',
    nonce: 'once',
    usePopup: true,
  });

  auth.signIn.mockRejectedValue({ error: 'popup_closed_by_user' });
  expect(await appleSheet.authorize('once')).toBeNull();
  auth.signIn.mockRejectedValue({ error: 'popup_blocked_by_browser' });
  await expect(appleSheet.authorize('once')).rejects.toMatchObject({ code: 'applePopupBlocked' });
});
