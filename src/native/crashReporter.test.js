const USER_ID = '0b9f4f0e-6a0c-4f7e-9d55-0c1f6b1f2a11';
const FIREBASE_APP = { appConfig: { name: '[DEFAULT]' }, options: {} };

const flushPromises = () => new Promise(setImmediate);

// Like the real module, this one ignores everything but the switch while collection is disabled.
function createNativeCrashlytics(state) {
  const runWhenEnabled = action => async value => state.isEnabled && action(value);
  return {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: state.isEnabled,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    setCrashlyticsCollectionEnabled: async isEnabled => Object.assign(state, { isEnabled }),
    deleteUnsentReports: async () => Object.assign(state, { reports: [] }),
    setUserId: runWhenEnabled(userId => Object.assign(state, { userId })),
    setAttribute: async () => {},
    logPromise: runWhenEnabled(message => state.reports.push({ message })),
    recordErrorPromise: runWhenEnabled(report => state.reports.push(report)),
  };
}

/** Starts a release build with Firebase's real JavaScript over a native stand-in. */
function launchApp({ isEnabled = true, firebaseApps = [FIREBASE_APP] } = {}) {
  jest.resetModules();
  const state = { isEnabled, userId: null, reports: [] };
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: {
      addListener() {},
      removeListeners() {},
      getConstants: () => ({ NATIVE_FIREBASE_APPS: firebaseApps }),
    },
    NativeRNFBTurboCrashlytics: createNativeCrashlytics(state),
  });
  const { createCrashReporter } = require('./crashReporter');

  const handleNativeCrash = jest.fn();
  global.ErrorUtils.setGlobalHandler(handleNativeCrash);
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  jest.replaceProperty(global, '__DEV__', false);
  return { reporter: createCrashReporter(), state, handleNativeCrash };
}

afterEach(() => jest.restoreAllMocks());

test("is inert without Firebase's configuration files", async () => {
  const { reporter, state } = launchApp({ firebaseApps: [] });

  reporter.setEnabled(true);
  reporter.setUserId(USER_ID);
  reporter.recordError(new Error('failed'));
  await flushPromises();

  expect(state).toEqual({ isEnabled: true, userId: null, reports: [] });
});

test('reports a handled error with its frames and without its message', async () => {
  const { reporter, state } = launchApp();

  reporter.recordError(new RangeError('Invalid reason "family"'));
  await flushPromises();

  expect(state.reports).toMatchObject([{ message: 'RangeError' }]);
  expect(state.reports[0].frames[0].file).toContain('crashReporter.test.js');
  expect(JSON.stringify(state.reports)).not.toContain('family');
});

test.each([
  [new RangeError('Invalid reason "family"'), 'RangeError'],
  ['family', 'Thrown value of type string'],
])('scrubs the uncaught %p for the report and the native crash', async (error, message) => {
  const { state, handleNativeCrash } = launchApp();

  await global.ErrorUtils.getGlobalHandler()(error, true);

  expect(state.reports).toMatchObject([{ message }]);
  expect(handleNativeCrash).toHaveBeenCalledWith(expect.objectContaining({ message }), true);
});

test("scrubs an unhandled rejection from Hermes' tracker", async () => {
  const { state } = launchApp();
  const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new RangeError('Invalid reason "family"'));
  await flushPromises();

  expect(state.reports).toMatchObject([{ message: 'RangeError' }]);
});

test('keeps no report and no user id once switched off', async () => {
  const { reporter, state } = launchApp();
  reporter.setUserId(USER_ID);
  reporter.recordError(new Error('before'));
  await flushPromises();

  reporter.setEnabled(false);
  reporter.recordError(new Error('after'));
  await global.ErrorUtils.getGlobalHandler()(new Error('uncaught'), true);

  expect(state).toEqual({ isEnabled: false, userId: '', reports: [] });
});

test('attaches a user id that was set before reports were switched on', () => {
  const { reporter, state } = launchApp({ isEnabled: false });

  reporter.setUserId(USER_ID);
  reporter.setEnabled(true);

  expect(state.userId).toBe(USER_ID);
});

test('clears the user id on sign-out', () => {
  const { reporter, state } = launchApp();
  reporter.setUserId(USER_ID);

  reporter.setUserId(null);

  expect(state.userId).toBe('');
});
