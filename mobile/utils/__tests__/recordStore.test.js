import * as v from 'valibot';

import { createMemoryStorage } from '../../dev/memoryStorage.js';
import { loadRecordStore } from '../recordStore.js';
import { createListSchema, createMapSchema } from '../schemas.js';

const RECORD = {
  key: 'example',
  version: 1,
  schema: v.object({
    count: v.fallback(v.pipe(v.number(), v.maxValue(9)), 0),
    names: createListSchema(v.string()),
    sizes: createMapSchema(v.picklist(['a', 'b']), v.number()),
  }),
};
const DEFAULT_STATE = { count: 0, names: [], sizes: {} };

const incrementCount = (state) => ({ ...state, count: state.count + 1 });
const createStorage = (data, version = 1) =>
  createMemoryStorage({ example: JSON.stringify({ version, data }) });
const loadState = async (storage) => (await loadRecordStore(RECORD, storage)).getState();

describe('reading', () => {
  test('a missing record has its default', async () => {
    expect(await loadState(createMemoryStorage())).toEqual(DEFAULT_STATE);
  });

  test('an out-of-range value resets only that value', async () => {
    const state = await loadState(createStorage({ count: 10, names: ['kept'] }));

    expect(state).toEqual({ ...DEFAULT_STATE, names: ['kept'] });
  });

  test('an invalid list item is dropped alone', async () => {
    expect((await loadState(createStorage({ names: ['a', 5, 'b'] }))).names).toEqual(['a', 'b']);
  });

  test('an invalid map entry is dropped alone', async () => {
    const { sizes } = await loadState(createStorage({ sizes: { a: 1, b: 'large', c: 3 } }));

    expect(sizes).toEqual({ a: 1 });
  });

  test.each(['{"version":1,"da', 'null', '[]', '{"version":1,"data":7}'])(
    'the unusable text %s gives the default',
    async (text) => {
      expect(await loadState(createMemoryStorage({ example: text }))).toEqual(DEFAULT_STATE);
    },
  );
});

describe('writing', () => {
  test('an update is stored with the format version when its promise resolves', async () => {
    const storage = createMemoryStorage();
    const store = await loadRecordStore(RECORD, storage);

    await store.updateState(incrementCount);

    expect(JSON.parse(storage.items.example)).toMatchObject({ version: 1, data: { count: 1 } });
  });

  test('a burst of updates is stored in one write', async () => {
    const storage = createMemoryStorage();
    const setItem = jest.spyOn(storage, 'setItem');
    const store = await loadRecordStore(RECORD, storage);

    await Promise.all([1, 2, 3].map(() => store.updateState(incrementCount)));

    expect(setItem).toHaveBeenCalledTimes(1);
    expect((await loadState(storage)).count).toBe(3);
  });

  test('a record of a newer version is never overwritten', async () => {
    const storage = createStorage({ count: 5 }, 2);
    const expectedText = storage.items.example;
    const store = await loadRecordStore(RECORD, storage);

    expect(await store.updateState(incrementCount)).toBe(false);
    expect(storage.items.example).toBe(expectedText);
  });

  test('a record that could not be read is never overwritten', async () => {
    const storage = createStorage({ count: 5 });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const store = await loadRecordStore(RECORD, storage);

    await store.updateState(incrementCount);

    expect((await loadState(storage)).count).toBe(5);
  });

  test('a failed write is repeated by the next flush', async () => {
    const storage = createMemoryStorage();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    const store = await loadRecordStore(RECORD, storage);
    await store.updateState(incrementCount);

    await store.flushState();

    expect((await loadState(storage)).count).toBe(1);
  });
});
