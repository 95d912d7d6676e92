import { z } from 'zod';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import type { RecordType } from './recordFormat';
import { RecordStore } from './RecordStore';

const countType: RecordType<number> = { name: 'count', version: 1, schema: z.number() };

function createRecordStore(entries: Record<string, string> = {}) {
  const storage = new FakeStorage();
  Object.entries(entries).forEach(([key, text]) => storage.entries.set(key, text));
  return { storage, records: new RecordStore(storage) };
}

test('reads a stored zero as zero', async () => {
  const { records } = createRecordStore();
  await records.writeRecord(countType, 0);

  expect(await records.readRecord(countType)).toBe(0);
});

test('applies each migration from the stored version on', async () => {
  const { records } = createRecordStore({ label: '{"version":1,"data":4}' });
  const labelType: RecordType<string> = {
    name: 'label',
    version: 3,
    schema: z.string(),
    migrations: { 1: data => Number(data) * 10, 2: data => `${data} cm` },
  };

  expect(await records.readRecord(labelType)).toBe('40 cm');
});

test.each([
  ['truncated', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":"seven"}'],
  ['from a later release', '{"version":2,"data":7}'],
])('opens the other records when one is %s', async (_description, text) => {
  const { records } = createRecordStore({ 'count/a': text, 'count/b': '{"version":1,"data":2}' });

  expect(await records.readAllRecords(countType)).toEqual([2]);
});

test('backs up an unreadable record before its key is reused', async () => {
  const { records, storage } = createRecordStore({ count: 'garbage' });
  await records.readRecord(countType);

  await records.writeRecord(countType, 1);

  expect(storage.entries.get('unreadable/count/0')).toBe('garbage');
});

test('reports no failure for an unreadable cache', async () => {
  const { records } = createRecordStore({ count: 'garbage' });

  await records.readRecord({ ...countType, isCache: true });

  expect(records.lastFailure.getValue()).toBeNull();
});

test('reports a failed write', async () => {
  const { records, storage } = createRecordStore();
  storage.shouldFailWrites = true;

  await records.writeRecord(countType, 1);

  expect(records.lastFailure.getValue()).toEqual({ operation: 'write' });
});

test('reads more records than one statement can bind', async () => {
  const { records } = createRecordStore();
  const values = Array.from({ length: 1200 }, (_, index) => index);
  await records.writeRecords(countType, { ...values });

  expect(await records.readAllRecords(countType)).toEqual(values);
});

test('drops a write that follows clearing', async () => {
  const { records, storage } = createRecordStore({ count: '{"version":1,"data":1}' });

  await Promise.all([records.clearAndClose(), records.writeRecord(countType, 2)]);

  expect([...storage.entries]).toEqual([]);
});
