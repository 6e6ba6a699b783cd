import { screen } from '@testing-library/react-native';
import * as v from 'valibot';

import { RECORDS } from '../records.js';
import { advanceTime, renderApp } from '../testing/app.js';
import { mockBackHandler } from '../testing/backButton.js';
import { readRecord, setSwitches } from '../testing/online.js';
import { createRandomInputs, findControls, tapControl } from '../testing/randomInput.js';
import { createRandomGenerator } from '../utils/random.js';

const SEED = Number(process.env.RANDOM_INPUT_SEED ?? 1);
const INPUT_COUNT = 2000;
const INPUTS_PER_CHECK = 200;
const TIMEOUT_MS = 15 * 60_000;

/** The controls that lead toward Home, from the innermost layer outward. */
const EXIT_LABELS = ['Discard', 'Cancel', 'Show controls', 'Home'];

async function returnHome(services) {
  await setSwitches(services, { isOffline: false, delayMs: 0, refusal: null });
  for (let attempt = 0; attempt < 12; attempt++) {
    if (screen.queryByRole('heading', { name: 'Orthant' })) return;
    for (const label of EXIT_LABELS) {
      const control = findControls().find(({ props }) => props.accessibilityLabel === label);
      if (control) await tapControl(control);
    }
    // A request in flight can hold a dialog open until it times out.
    await advanceTime(1000);
  }
}

function expectValidRecords(storage) {
  for (const { key, schema } of RECORDS.filter((record) => record.key in storage.items)) {
    const data = readRecord(storage, key);
    expect(v.parse(schema, data)).toEqual(data);
  }
}

test(
  `${INPUT_COUNT} random inputs cause no error, no stuck screen and no invalid stored data`,
  async () => {
    const getRandom = createRandomGenerator(SEED);
    const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
    jest.spyOn(Math, 'random').mockImplementation(createRandomGenerator(SEED + 1));
    const consoleError = jest.spyOn(console, 'error');
    mockBackHandler();
    const services = await renderApp({ signedInAs: 'Sample' });
    const inputs = createRandomInputs(services, pickItem);
    const performedNames = new Set();

    for (let inputCount = 1; inputCount <= INPUT_COUNT; inputCount++) {
      const availableInputs = inputs.filter(({ isAvailable }) => isAvailable?.() ?? true);
      const input = pickItem(availableInputs.flatMap((item) => new Array(item.weight).fill(item)));
      await input.perform();
      performedNames.add(input.name);
      expect(consoleError).not.toHaveBeenCalled();

      if (inputCount % INPUTS_PER_CHECK === 0) {
        await returnHome(services);
        expect(screen.getByRole('heading', { name: 'Orthant' })).toBeVisible();
        expectValidRecords(services.storage);
      }
    }

    expect(performedNames).toEqual(new Set(inputs.map(({ name }) => name)));
  },
  TIMEOUT_MS,
);
