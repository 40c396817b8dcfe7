import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceMonitor } from './deviceMonitor';

test('reports each change of network, but not of signal strength', () => {
  const onChange = jest.fn();
  createDeviceMonitor().subscribeToNetwork(onChange);
  const emit = jest.mocked(NetInfo.addEventListener).mock.lastCall![0] as (state: object) => void;

  emit({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  emit({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  emit({ type: 'cellular', isConnected: true });
  emit({ type: 'none', isConnected: false });

  expect(onChange.mock.calls).toEqual([[true], [true], [false]]);
});

test('reports the background, but not an inactive app under a system dialog', () => {
  const onChange = jest.fn();
  createDeviceMonitor().subscribeToForeground(onChange);
  const emit = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const)
    emit(state);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});
