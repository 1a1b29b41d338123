/** The `secureStorage` and `settingsStorage` services for the preview, on localStorage. */
export function createBrowserStorage(namespace) {
  return {
    getItem: async key => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${namespace}:${key}`),
  };
}
