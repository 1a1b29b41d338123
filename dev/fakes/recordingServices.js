/**
 * The services that only have side effects. Each call appends its argument to
 * `calls[methodName]`, for example `calls.shareFile[0].content`, then runs
 * `effects[methodName]` if there is one.
 */
export function createRecordingServices(effects = {}) {
  const calls = {};

  function createRecorder(...methodNames) {
    const methods = methodNames.map(methodName => {
      calls[methodName] = [];
      return [
        methodName,
        async argument => {
          calls[methodName].push(argument);
          effects[methodName]?.(argument);
        },
      ];
    });
    return Object.fromEntries(methods);
  }

  return {
    calls,
    crashReporter: createRecorder('setUserId', 'setEnabled', 'recordError'),
    haptics: createRecorder('notifySuccess', 'notifySelection'),
    launchScreen: createRecorder('hide'),
    links: createRecorder('openMap'),
    sharing: createRecorder('shareText', 'shareFile'),
  };
}
