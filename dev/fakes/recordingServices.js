/**
 * The services that only have side effects. Each call appends its argument to
 * `calls[methodName]`, for example `calls.shareFile[0].content`.
 */
export function createRecordingServices() {
  const calls = {};

  function createRecorder(...methodNames) {
    const methods = methodNames.map(methodName => {
      calls[methodName] = [];
      return [
        methodName,
        async argument => {
          calls[methodName].push(argument);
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
