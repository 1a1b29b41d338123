import { createNetworkError } from '../api/ApiError.js';
import { getScopeVersions, getSyncState } from '../database/syncStateRepository.js';
import { USER_SCOPE_KEY } from '../domain/scopes.js';
import { listStaleKeys, storePullPage } from './storePullPage.js';

const MAX_SCOPES_PER_REQUEST = 16;

/**
 * Returns `pullScopes()`, which makes the stored scopes equal to the server's, page by page, and
 * resolves with the first page's `pulledAt`.
 */
export function createPuller({ store, api }) {
  let scopesPerRequest = MAX_SCOPES_PER_REQUEST;
  let hasFirstPageTimedOut = false;

  const requestPage = query => api.sendRequest('GET /sync/pull', { params: { query } });

  async function requestFirstPage() {
    const { lastPulledAt, manifestHash } = await store.read(getSyncState);
    // The server chooses the size of a `since` page, so after a timeout name one scope instead.
    const query = hasFirstPageTimedOut
      ? { scopes: USER_SCOPE_KEY }
      : { since: lastPulledAt, manifestHash: manifestHash ?? undefined };
    try {
      const page = await requestPage(query);
      if (!page.manifest && page.manifestHash !== query.manifestHash) {
        throw createNetworkError('The pull response has a new manifestHash and no manifest');
      }
      hasFirstPageTimedOut = false;
      return page;
    } catch (error) {
      hasFirstPageTimedOut ||= error.isTimeout === true;
      throw error;
    }
  }

  async function requestScopes(staleKeys, { manifest, manifestHash }) {
    const scopeKeys = staleKeys.slice(0, scopesPerRequest);
    try {
      const response = await requestPage({ scopes: scopeKeys.join(','), manifestHash });
      // The server omits a manifest whose hash the request carries.
      const page = response.manifestHash === manifestHash ? { ...response, manifest } : response;
      const hasProgress = scopeKeys.some(
        key => !page.manifest?.[key] || page.scopes.some(scope => scope.key === key),
      );
      if (!page.manifest || !hasProgress) {
        throw createNetworkError('The pull response lacks the manifest or the requested scopes');
      }
      return page;
    } catch (error) {
      if (error.isTimeout) {
        scopesPerRequest = Math.ceil(scopeKeys.length / 2);
      }
      throw error;
    }
  }

  return async function pullScopes() {
    const receivedKeys = new Set();
    const firstPage = await requestFirstPage();
    let page = firstPage;
    while (page?.manifest) {
      page.scopes.forEach(scope => receivedKeys.add(scope.key));
      // A scope that changes again after it arrived is left to the next sync, so that the pull
      // ends even while a manager keeps editing.
      const staleKeys = listStaleKeys(page.manifest, await store.read(getScopeVersions));
      const missingKeys = staleKeys.filter(key => !receivedKeys.has(key));
      // The next page downloads while this one is stored. Both end before either failure is thrown.
      const tasks = [
        store.write(storePullPage, page),
        missingKeys.length > 0 ? requestScopes(missingKeys, page) : null,
      ];
      await Promise.allSettled(tasks);
      [, page] = await Promise.all(tasks);
    }
    scopesPerRequest = Math.min(scopesPerRequest * 2, MAX_SCOPES_PER_REQUEST);
    return firstPage.pulledAt;
  };
}
