import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { createMemoryStorage } from '../../../dev/memoryStorage.js';
import { openTab, renderApp, restartApp, selectOption } from '../../../testing/app.js';
import { getPaths } from '../../../testing/canvas.js';

const PINK = processColor('#F48FD0');

function getDotColors() {
  return [
    ...new Set(screen.getAllByTestId('vertex-path').map(({ props }) => props.stroke.payload)),
  ];
}

test.each(['Sandbox', 'Muse'])(
  'acceptance check 5: "vertices only" in color 6 applies to %s and survives a restart',
  async (tabName) => {
    const services = await renderApp();
    await openTab('Settings');
    await selectOption('Vertices only');
    await selectOption('Pink');

    await restartApp(services);
    await openTab(tabName);

    expect(getPaths('edge-path')).toEqual([]);
    expect(getDotColors()).toContain(PINK);
  },
);

test('the preview follows the color at once', async () => {
  await renderApp();
  await openTab('Settings');

  await selectOption('Pink');

  expect(getDotColors()).toEqual([PINK]);
});

test('an out-of-range stored color resets only the color', async () => {
  await renderApp({ records: { displaySettings: { style: 'vertices', colorIndex: 8 } } });
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Sky' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Vertices only' })).toBeChecked();
});

test('invalid JSON in another record leaves the display settings alone', async () => {
  const storage = createMemoryStorage({
    sandbox: '{"version":1,"data":{"dimension":',
    displaySettings: '{"version":1,"data":{"colorIndex":5}}',
  });
  await renderApp({ storage });
  await openTab('Sandbox');

  expect(screen.getByRole('radio', { name: '3D' })).toBeChecked();
  expect(getDotColors()).toEqual([PINK]);
});
