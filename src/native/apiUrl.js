import { NativeModules } from 'react-native';
import Config from 'react-native-config';

const DEVELOPMENT_API_PORT = 3000;

// The host that serves the bundle is the developer's computer, as the emulator or phone sees it.
function getDevelopmentApiUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const host = scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export function getApiUrl() {
  const apiUrl = (Config.API_URL ?? '').replace(/\/+$/, '');
  if (__DEV__) {
    return apiUrl || getDevelopmentApiUrl();
  }
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL in .env must start with https:// in a release build, got "${apiUrl}"`);
  }
  return apiUrl;
}
