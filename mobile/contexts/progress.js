import * as v from 'valibot';

export const progressRecord = { key: 'progress', version: 1, schema: v.object({}) };
