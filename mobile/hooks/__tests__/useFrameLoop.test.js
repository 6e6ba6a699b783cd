import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../../App.js';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  waitForTabPreloading,
} from '../../testing/app.js';
import { setAppState } from '../../testing/appState.js';
import { getDrawnVertices } from '../../testing/canvas.js';
import { createTestServices } from '../../testing/services.js';
import { projectVertices } from '../../hypercube/projection.js';

jest.mock('../../hypercube/projection.js', () => {
  const projection = jest.requireActual('../../hypercube/projection.js');
  // Copies the properties that mark the function as a worklet.
  const spy = Object.assign(jest.fn(projection.projectVertices), projection.projectVertices);
  return { ...projection, projectVertices: spy };
});

const ROTATING_SANDBOX = { sandbox: { dimension: 6, rates: { 6: new Array(15).fill(1) } } };

async function countFrames(durationMs = 960) {
  projectVertices.mockClear();
  await advanceTime(durationMs);
  return projectVertices.mock.calls.length;
}

test('a rotating cube is redrawn with no React render', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={createTestServices({ records: ROTATING_SANDBOX })} />
    </Profiler>,
  );
  await advanceTime(100);
  await openTab('Sandbox');
  await waitForTabPreloading();
  const verticesBefore = getDrawnVertices();
  onRender.mockClear();

  await advanceTime(1000);

  expect(getDrawnVertices()).not.toBe(verticesBefore);
  expect(onRender).not.toHaveBeenCalled();
});

describe('with Home visited and Sandbox rotating', () => {
  beforeEach(async () => {
    await renderApp({ records: ROTATING_SANDBOX });
    await waitForTabPreloading();
    await openTab('Sandbox');
  });

  test('only the focused cube is computed, once per 16 ms frame', async () => {
    expect(await countFrames()).toBe(60);
  });

  test('no frame work runs once both have lost focus', async () => {
    await openTab('Play');

    expect(await countFrames()).toBe(0);
  });

  test('no frame work runs in the background', async () => {
    await setAppState('background');
    await advanceTime(50);

    expect(await countFrames()).toBe(0);
  });

  test('frames resume on return to the foreground', async () => {
    await setAppState('background');
    await setAppState('active');
    await advanceTime(50);

    expect(await countFrames()).toBe(60);
  });

  test('no frame work runs while every rate is 0', async () => {
    await pressButton('Zero all');

    expect(await countFrames()).toBe(0);
  });
});
