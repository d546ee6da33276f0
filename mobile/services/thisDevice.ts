import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';
import { locate } from './location';
import { alone } from './sharedStorage';
import { renderSignature } from './signature/renderSignature';
import type { Device } from './sync/device';

export const thisDevice: Device = {
  storage: AsyncStorage,
  wallMs: () => Date.now(),
  steadyMs: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  newId,
  locate,
  renderSignature,
  alone,
};
