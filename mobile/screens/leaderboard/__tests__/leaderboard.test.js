import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../testing/app.js';
import { setAppState } from '../../../testing/appState.js';
import { createScore, readRecord, setSwitches, signOut } from '../../../testing/online.js';
import { createTestServices } from '../../../testing/services.js';
import { REFETCH_INTERVAL_MS } from '../watchLeaderboard.js';

const EASY_3D = { dimension: 3, difficulty: 'easy' };

const getOwnRow = () => within(screen.getByTestId('own-row'));
const getFetchCount = ({ network }) => network.listRequests('get /leaderboard').length;

/** Opens the Leaderboard with Ada on 3D Easy and Kai on 4D Easy. `ownTimeMs` signs in as Robin. */
async function openLeaderboard({ switches, ownTimeMs, signedInAs = ownTimeMs && 'Robin' } = {}) {
  const services = createTestServices({ signedInAs });
  services.server.addPlayer('Ada', EASY_3D, 6120);
  services.server.addPlayer('Kai', { ...EASY_3D, dimension: 4 }, 9000);
  if (ownTimeMs) {
    const { token } = readRecord(services.secureStorage, 'account').credentials;
    await services.api.submitScore(token, createScore(1, { timeMs: ownTimeMs }));
  }
  await renderApp(services);
  await setSwitches(services, switches);
  await openTab('Leaderboard');
  return services;
}

async function reopenLeaderboard(services, switches) {
  await restartApp(services);
  await setSwitches(services, switches);
  await openTab('Leaderboard');
}

async function addPlayer({ server }, displayName, timeMs) {
  await act(async () => server.addPlayer(displayName, EASY_3D, timeMs));
}

describe('list', () => {
  test('a row shows the rank, the name and the time', async () => {
    await openLeaderboard();

    expect(screen.getByLabelText('Rank 1, Ada, 0:06.12')).toBeVisible();
  });

  test('the dimension filter changes the list', async () => {
    await openLeaderboard();

    await selectOption('4D');

    expect(screen.getByText('Kai')).toBeVisible();
  });

  test('it holds the top 50', async () => {
    const services = await openLeaderboard();
    for (let index = 0; index < 60; index++) await addPlayer(services, 'Sample', 7000 + index);

    await pressButton('Refresh');

    expect(screen.getAllByLabelText(/^Rank \d+,/)).toHaveLength(50);
  });

  test('a leaderboard without times says how to get on it', async () => {
    await openLeaderboard();

    await selectOption('Hard');

    expect(screen.getByText('Solve 3D · Hard to take first place.')).toBeVisible();
  });

  test('a response for an earlier filter never replaces the current list', async () => {
    const services = await openLeaderboard({ switches: { delayMs: 1000 } });
    await setSwitches(services, { delayMs: 0 });

    await selectOption('4D');
    await advanceTime(1000);

    expect(screen.getByText('Kai')).toBeVisible();
    expect(screen.queryByText('Ada')).toBeNull();
  });

  test('a slow response never replaces a newer one', async () => {
    const services = await openLeaderboard({ switches: { delayMs: 1000 } });
    await setSwitches(services, { delayMs: 0 });
    await addPlayer(services, 'Noor', 5000);

    await pressButton('Refresh');
    await advanceTime(1000);

    expect(screen.getByText('Noor')).toBeVisible();
  });

  test('pulling the list fetches it again', async () => {
    const services = await openLeaderboard();
    await addPlayer(services, 'Noor', 5000);

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.getByText('Noor')).toBeVisible();
  });
});

test('the Refresh button leaves the pull indicator off', async () => {
  await setSwitches(await openLeaderboard(), { delayMs: 1000 });

  await pressButton('Refresh');

  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

describe('own row', () => {
  test('it shows a rank outside the top 50', async () => {
    const services = await openLeaderboard({ ownTimeMs: 17_420 });
    for (let index = 0; index < 60; index++) await addPlayer(services, 'Sample', 7000);

    await pressButton('Refresh');

    expect(getOwnRow().getByLabelText('Rank 62, Robin (you), 0:17.42')).toBeVisible();
  });

  test('without a time it leads to Play', async () => {
    await openLeaderboard({ signedInAs: 'Robin' });

    await pressButton('Play');

    expect(screen.getByRole('tab', { name: 'Play' })).toBeSelected();
  });

  test('it appears when a queued score is ranked outside the top 50', async () => {
    const services = createTestServices();
    const { server, network } = services;
    for (let index = 0; index < 60; index++) server.addPlayer('Sample', EASY_3D, 7000);
    const { userId } = server.signIn('robin@example.com', 'Robin');
    const records = { scoreQueue: { entries: [createScore(1, { userId })] } };
    network.setSwitches({ refusal: 'rateLimited' });
    await renderApp({ server, network, records, signedInAs: 'Robin' });
    await setSwitches(services, { refusal: null });
    await openTab('Leaderboard');
    expect(screen.getByText('Your 0:20.00 is queued')).toBeVisible();

    await advanceTime(30_000);

    expect(getOwnRow().getByLabelText('Rank 61, Robin (you), 0:20.00')).toBeVisible();
  });

  test('a local best can be submitted from it', async () => {
    const records = { progress: { bestTimes: { '3-easy': createScore(1) } } };
    await renderApp({ records, signedInAs: 'Robin' });
    await openTab('Leaderboard');

    await pressButton('Submit');
    await advanceTime(REFETCH_INTERVAL_MS);

    expect(getOwnRow().getByLabelText('Rank 1, Robin (you), 0:20.00')).toBeVisible();
  });

  test('sign-out removes it from the cache', async () => {
    const { storage } = await openLeaderboard({ ownTimeMs: 17_420 });

    await signOut();

    expect(readRecord(storage, 'leaderboardCache').lists['3-easy'].ownEntry).toBeNull();
  });

  test('Share passes the link of the score card to the share sheet', async () => {
    const { shareLink } = await openLeaderboard({ ownTimeMs: 17_420 });

    await pressButton('Share your best time');

    expect(shareLink).toHaveBeenCalledWith({
      message: 'I stopped a 3D cube on Easy in 0:17.42 in Orthant.',
      url: expect.stringMatching(/score-cards\/.+\.png$/),
    });
  });

  test('a failed share says why', async () => {
    await setSwitches(await openLeaderboard({ ownTimeMs: 17_420 }), { isOffline: true });

    await pressButton('Share your best time');

    expect(screen.getByText(/You seem to be offline/)).toBeVisible();
  });
});

describe('failures', () => {
  test('the cached list shows at once while the new one loads', async () => {
    await reopenLeaderboard(await openLeaderboard(), { delayMs: 5000 });

    expect(screen.getByText('Ada')).toBeVisible();
    expect(screen.getByText('Updating…')).toBeVisible();
  });

  test.each([{ isOffline: true }, { refusal: 'serverError' }, { refusal: 'captivePortal' }])(
    'with %j the cached list shows with its time',
    async (switches) => {
      await reopenLeaderboard(await openLeaderboard(), switches);

      expect(screen.getByText('Ada')).toBeVisible();
      expect(screen.getByText(/cached at \d/)).toBeVisible();
    },
  );

  test('offline without a cache, the leaderboard is unavailable', async () => {
    await openLeaderboard({ switches: { isOffline: true } });

    expect(screen.getByText('Leaderboard unavailable offline')).toBeVisible();
  });

  test('behind a captive portal, the message points to the network', async () => {
    await openLeaderboard({ switches: { refusal: 'captivePortal' } });

    expect(screen.getByText(/Check your network/)).toBeVisible();
  });

  test('the list loads when the connection returns', async () => {
    const services = await openLeaderboard({ switches: { isOffline: true } });

    await setSwitches(services, { isOffline: false });

    expect(screen.getByText('Ada')).toBeVisible();
  });

  test('Retry loads the list after a server error', async () => {
    const services = await openLeaderboard({ switches: { refusal: 'serverError' } });
    await setSwitches(services, { refusal: null });

    await pressButton('Retry');

    expect(screen.getByText('Ada')).toBeVisible();
  });
});

describe('live updates', () => {
  async function openIdleLeaderboard() {
    const services = await openLeaderboard();
    await advanceTime(2 * REFETCH_INTERVAL_MS);
    return services;
  }

  test('a new time appears without an action', async () => {
    await addPlayer(await openIdleLeaderboard(), 'Noor', 5000);

    expect(screen.getByLabelText('Rank 1, Noor, 0:05.00')).toBeVisible();
  });

  test('a burst of notifications causes one fetch per interval', async () => {
    const services = await openIdleLeaderboard();
    const initialCount = getFetchCount(services);

    for (let index = 0; index < 10; index++) await addPlayer(services, 'Sample', 5000);
    expect(getFetchCount(services)).toBe(initialCount + 1);
    await advanceTime(3 * REFETCH_INTERVAL_MS);
    expect(getFetchCount(services)).toBe(initialCount + 2);
  });

  test('a change during a dropped connection appears after it reopens', async () => {
    const services = await openIdleLeaderboard();
    await act(async () => services.network.sockets.forEach((socket) => socket.close()));
    await addPlayer(services, 'Noor', 5000);

    await advanceTime(2 * REFETCH_INTERVAL_MS);

    expect(screen.getByText('Noor')).toBeVisible();
  });

  test.each([
    ['another tab opens', () => openTab('Settings')],
    ['the app goes to the background', () => setAppState('background')],
  ])('the connection closes when %s', async (description, leaveLeaderboard) => {
    const { network } = await openLeaderboard();
    expect(network.sockets.size).toBe(1);

    await leaveLeaderboard();

    expect(network.sockets.size).toBe(0);
  });
});
