import { NativeModules } from 'react-native';
import Config from 'react-native-config';

import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

function setUpBuild({ isDebug, apiUrl, scriptURL }) {
  jest.replaceProperty(global, '__DEV__', isDebug);
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  Config.API_URL = apiUrl;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///Gridcall.app/main.jsbundle', 'http://localhost:3000'],
])('a debug build loaded from %s uses %s', (scriptURL, expectedUrl) => {
  setUpBuild({ isDebug: true, scriptURL });
  expect(getApiUrl()).toBe(expectedUrl);
});

test('a release build uses API_URL without its trailing slash', () => {
  setUpBuild({ isDebug: false, apiUrl: 'https://api.example.com/' });
  expect(getApiUrl()).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com'])(
  'a release build refuses API_URL %p',
  apiUrl => {
    setUpBuild({ isDebug: false, apiUrl });
    expect(getApiUrl).toThrow('API_URL in .env must start with https://');
  },
);
