import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { openTab, pressButton, renderApp, selectOption } from '../../testing/app.js';
import { setAppState } from '../../testing/appState.js';

describe('after a failed save', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp());
    await openTab('Settings');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await selectOption('Mint');
  });

  test('the user is told', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Changes not saved/);
  });

  test('a successful Retry removes the warning', async () => {
    await pressButton('Retry saving');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('going to the background saves again', async () => {
    await setAppState('background');

    expect(JSON.parse(storage.items.displaySettings).data.colorIndex).toBe(1);
  });
});

test('a record from a newer release is reported', async () => {
  await renderApp({ storage: createMemoryStorage({ progress: '{"version":2,"data":{}}' }) });

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
});
