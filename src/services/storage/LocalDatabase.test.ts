import { InMemoryKeyValueStorage } from '../../../dev/fakes/InMemoryKeyValueStorage';
import { RecordingLogger } from '../../../dev/fakes/RecordingLogger';
import {
  FORMAT_VERSION,
  LocalDatabase,
  UnsupportedFormatError,
} from './LocalDatabase';

let storage;
let database;

function reopenDatabase() {
  database = new LocalDatabase(storage, new RecordingLogger());
}

function commitChange(change) {
  return database.runExclusive(transaction => transaction.commit(change));
}

async function readData() {
  return Object.fromEntries(
    await database.runExclusive(transaction => transaction.readValues('data/')),
  );
}

async function commitWithFailedRemoval(change) {
  jest
    .spyOn(storage, 'removeMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await commitChange(change);
}

beforeEach(async () => {
  storage = new InMemoryKeyValueStorage();
  reopenDatabase();
  await commitChange({ values: { 'data/old': 1 } });
});

it('stores the format version on first use', () => {
  expect(storage.values.get('formatVersion')).toBe(String(FORMAT_VERSION));
});

it('never changes data of a newer format', async () => {
  storage.values.set('formatVersion', String(FORMAT_VERSION + 1));
  storage.values.set('pendingRemovals', '["data/old"]');
  const valuesBefore = new Map(storage.values);
  reopenDatabase();

  await expect(
    commitChange({ values: { 'data/old': 2 } }),
  ).rejects.toBeInstanceOf(UnsupportedFormatError);

  expect(storage.values).toEqual(valuesBefore);
});

it('removes nothing when the write of a change fails', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    commitChange({ values: { 'data/new': 2 }, removedKeys: ['data/old'] }),
  ).rejects.toThrow('Disk full');

  expect(await readData()).toEqual({ 'data/old': 1 });
});

it('finishes an interrupted removal before the first read of the next launch', async () => {
  await commitWithFailedRemoval({
    values: { 'data/new': 2 },
    removedKeys: ['data/old'],
  });

  reopenDatabase();

  expect(await readData()).toEqual({ 'data/new': 2 });
});

it('finishes an interrupted removal before the key is written again', async () => {
  await commitWithFailedRemoval({ removedKeys: ['data/old'] });

  await commitChange({ values: { 'data/old': 2 } });
  reopenDatabase();

  expect(await readData()).toEqual({ 'data/old': 2 });
});

describe('with more keys than one query allows', () => {
  const keys = Array.from({ length: 2500 }, (_, index) => `data/${index}`);

  beforeEach(() => keys.forEach(key => storage.values.set(key, '0')));

  it('reads all of them', async () => {
    expect(Object.keys(await readData())).toHaveLength(2501);
  });

  it('removes all of them', async () => {
    await commitChange({ removedKeys: keys });

    expect([...storage.values.keys()]).toEqual(['formatVersion', 'data/old']);
  });
});

it('serializes concurrent read-modify-write operations', async () => {
  async function incrementValue(transaction) {
    const values = await transaction.readValues('data/old');
    await transaction.commit({
      values: { 'data/old': values.get('data/old') + 1 },
    });
  }

  await Promise.all([
    database.runExclusive(incrementValue),
    database.runExclusive(incrementValue),
  ]);

  expect(await readData()).toEqual({ 'data/old': 3 });
});
