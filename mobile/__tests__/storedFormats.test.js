import { accountRecord } from '../contexts/accountStore.js';
import { createMemoryStorage } from '../dev/memoryStorage.js';
import { RECORDS } from '../records.js';
import { loadRecordStore } from '../utils/recordStore.js';

// The fixtures are what released builds have stored on phones. Never edit one; add a new version.
test.each([...RECORDS, accountRecord])(
  'version 1 of the $key record loads whole',
  async (record) => {
    const fixture = jest.requireActual(`./fixtures/v1/${record.key}.json`);
    const storage = createMemoryStorage({ [record.key]: JSON.stringify(fixture) });

    const store = await loadRecordStore(record, storage);

    expect(store.getState()).toEqual(fixture.data);
  },
);
