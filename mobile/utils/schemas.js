import * as v from 'valibot';

/** An array schema that drops each invalid item alone and falls back to an empty array. */
export function createListSchema(itemSchema) {
  return v.pipe(
    v.fallback(v.array(v.fallback(itemSchema, null)), []),
    v.filterItems((item) => item !== null),
  );
}

/** An object schema that drops each invalid entry alone and falls back to an empty object. */
export function createMapSchema(keySchema, valueSchema) {
  return v.pipe(
    v.fallback(v.record(v.string(), v.fallback(valueSchema, null)), {}),
    v.transform((map) =>
      Object.fromEntries(
        Object.entries(map).filter(([key, value]) => v.is(keySchema, key) && value !== null),
      ),
    ),
  );
}
