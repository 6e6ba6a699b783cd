import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './app.js';

const backHandlers = [];

/** Call before `renderApp`, so that `pressAndroidBack` reaches the handlers that the app adds. */
export function mockBackHandler() {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
}

/** Calls the handlers from the newest to the oldest, as Android does, until one returns true. */
export async function pressAndroidBack() {
  await act(async () => backHandlers.some((handler) => handler()));
  await advanceTime(50);
}
