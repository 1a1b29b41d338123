import { DeviceEventEmitter } from 'react-native';

import '../../dev/testing/nativeModules';
import { createConnectivity } from './connectivity';

function emitState(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected, details: {} });
}

async function subscribe() {
  const states = [];
  const unsubscribe = createConnectivity().subscribe(isConnected => states.push(isConnected));
  await new Promise(setImmediate);
  return { states, unsubscribe };
}

test('reports the current state, then each change once', async () => {
  const { states } = await subscribe();

  emitState('cellular', true);
  emitState('none', false);
  emitState('none', false);
  emitState('wifi', true);

  expect(states).toEqual([true, false, true]);
});

test('treats an unknown state as connected', async () => {
  const { states } = await subscribe();

  emitState('unknown', null);

  expect(states).toEqual([true]);
});

test('stops reporting after unsubscribe', async () => {
  const { states, unsubscribe } = await subscribe();

  unsubscribe();
  emitState('none', false);

  expect(states).toEqual([true]);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

  await subscribe();

  expect(fetchSpy).not.toHaveBeenCalled();
});
