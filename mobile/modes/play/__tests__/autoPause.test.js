import { renderHook } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { useAutoPause } from '../useAutoPause.js';

/** Mounts the hook on `platform`, and returns its `dispatch` and AppState listeners by event name. */
function renderAutoPause(platform) {
  const dispatch = jest.fn();
  const listeners = {};
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners[eventName] = listener;
    return { remove: jest.fn() };
  });
  renderHook(() => useAutoPause({ dispatch }));
  return { dispatch, listeners };
}

afterEach(() => jest.restoreAllMocks());

test('on Android the loss of window focus pauses the session', () => {
  const { dispatch, listeners } = renderAutoPause('android');

  listeners.blur();

  expect(dispatch).toHaveBeenCalledWith({ type: 'pause' });
});

test('on iOS, whose native module rejects focus events, only state changes are observed', () => {
  const { listeners } = renderAutoPause('ios');

  expect(Object.keys(listeners)).toEqual(['change']);
});
