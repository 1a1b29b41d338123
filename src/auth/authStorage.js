// The account is in the settings storage and only the tokens are in the secure storage, so a cold
// start does not wait for the keychain.
const ACCOUNT_KEY = 'account';
const TOKEN_PAIR_KEY = 'tokenPair';

/** @returns {Promise<{ user: object, isReauthenticationRequired: boolean }|null>} */
export async function readStoredAccount({ settingsStorage }) {
  return JSON.parse(await settingsStorage.getItem(ACCOUNT_KEY));
}

export function writeStoredAccount({ settingsStorage }, { user, isReauthenticationRequired }) {
  return settingsStorage.setItem(ACCOUNT_KEY, JSON.stringify({ user, isReauthenticationRequired }));
}

export function removeStoredAccount({ settingsStorage }) {
  return settingsStorage.removeItem(ACCOUNT_KEY);
}

/** Returns the stored tokens, or null if there are none or they belong to another user. */
export async function readTokenPair({ secureStorage }, userId) {
  const tokenPair = JSON.parse(await secureStorage.getItem(TOKEN_PAIR_KEY));
  return tokenPair?.userId === userId ? tokenPair : null;
}

export function writeTokenPair({ secureStorage }, userId, { accessToken, refreshToken }) {
  return secureStorage.setItem(
    TOKEN_PAIR_KEY,
    JSON.stringify({ userId, accessToken, refreshToken }),
  );
}

export function removeTokenPair({ secureStorage }) {
  return secureStorage.removeItem(TOKEN_PAIR_KEY);
}
