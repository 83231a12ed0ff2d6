import { z } from 'zod';

import { createFakeServices } from '@dev/fakes/fakeServices';

import { createRecordCollection } from './recordCollection';

const FORMAT = { name: 'notes', formatVersion: 1, schema: z.object({ text: z.string() }) };

test('stores a record with its format version', async () => {
  const fakes = createFakeServices();

  await createRecordCollection(fakes, FORMAT).saveRecord('a', { text: '007' });

  expect(await fakes.keyValueStore.listEntries('')).toEqual([
    ['notes/a', '{"formatVersion":1,"data":{"text":"007"}}'],
  ]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['a field of the wrong type', '{"formatVersion":1,"data":{"text":7}}'],
  ['a later format version', '{"formatVersion":2,"data":{"text":"b"}}'],
])('reports a record with %s and lists the others', async (_, json) => {
  const fakes = createFakeServices();
  const collection = createRecordCollection(fakes, FORMAT);
  await collection.saveRecord('a', { text: 'a' });
  await fakes.keyValueStore.setItem('notes/b', json);

  expect(await collection.listRecords()).toEqual({
    records: [{ text: 'a' }],
    unreadableIds: ['b'],
  });
});
