import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';

import { advanceTime } from './app.js';

const backHandlers = [];

/** Call before `renderApp`, so that `pressAndroidBack` reaches the handlers that the app adds. */
export function mockBackHandler() {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
}

/** As on Android: an open dialog takes the press, or else the newest handler that returns true. */
export async function pressAndroidBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    dialog ? dialog.props.onRequestClose() : backHandlers.some((handler) => handler()),
  );
  await advanceTime(50);
}
