import * as v from 'valibot';

/**
 * @typedef {object} RecordDefinition
 * @property {string} key Storage key.
 * @property {number} version Format version, stored beside the data.
 * @property {v.GenericSchema} schema An object schema with a fallback for every field.
 */

const envelopeSchema = v.object({ version: v.number(), data: v.unknown() });

/** Returns the stored `{ version, data }`, or null if `text` is null or has another shape. */
function parseEnvelope(text) {
  try {
    return v.parse(envelopeSchema, JSON.parse(text));
  } catch {
    return null;
  }
}

function parseData(schema, data) {
  const result = v.safeParse(schema, data);
  return result.success ? result.output : v.parse(schema, {});
}

/**
 * Reads one record from `storage` and returns a store that saves every update.
 *
 * `getStatus()` is 'ok', 'saveFailed', or 'readOnly' after a failed read or for a record of a newer
 * version. A read-only store applies updates in memory and never overwrites the stored record.
 *
 * @param {RecordDefinition} record
 * @param {{ getItem: Function, setItem: Function }} storage
 */
export async function loadRecordStore({ key, version, schema }, storage) {
  const listeners = new Set();
  let state = parseData(schema, {});
  let status = 'ok';
  try {
    const envelope = parseEnvelope(await storage.getItem(key));
    if (envelope?.version > version) status = 'readOnly';
    else if (envelope) state = parseData(schema, envelope.data);
  } catch {
    status = 'readOnly';
  }
  let savedState = state;
  let lastWrite = Promise.resolve();

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  async function writeLatestState() {
    const data = state;
    if (data === savedState) return true;
    if (status === 'readOnly') return false;
    try {
      await storage.setItem(key, JSON.stringify({ version, data }));
      savedState = data;
      status = 'ok';
    } catch {
      status = 'saveFailed';
    }
    notifyListeners();
    return status === 'ok';
  }

  /** Writes unsaved changes after any write in progress. Resolves to whether they are stored. */
  function flushState() {
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  }

  return {
    getState: () => state,
    getStatus: () => status,
    flushState,

    /** Applies the pure function `reduce` at once. Resolves to whether the result is stored. */
    updateState(reduce) {
      state = reduce(state);
      notifyListeners();
      return flushState();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
