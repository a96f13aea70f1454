import { z } from 'zod';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createDatabase } from '@/data/database';
import { StorageWriteError } from '@/data/errors';

const first = { key: 'first', schema: z.number() };
const second = { key: 'second', schema: z.number() };

function writeBoth(database, value) {
  database.transact(() => {
    database.write(first, value);
    database.write(second, value);
  });
}

function readBoth(database) {
  return [database.read(first), database.read(second)];
}

it('lets a transaction read its own writes', () => {
  const database = createDatabase(createFakeServices());

  const value = database.transact(() => {
    database.write(first, 1);
    return database.read(first);
  });

  expect(value).toBe(1);
});

it('stores nothing of a transaction that throws', () => {
  const database = createDatabase(createFakeServices());

  expect(() =>
    database.transact(() => {
      database.write(first, 1);
      database.write(second, 'not a number');
    }),
  ).toThrow(z.ZodError);

  expect(database.read(first)).toBeUndefined();
});

it('keeps the old values when the first write of a transaction fails', () => {
  const services = createFakeServices();
  const database = createDatabase(services);
  writeBoth(database, 1);
  services.keyValueStore.failWritesAfter(0);

  expect(() => writeBoth(database, 2)).toThrow(StorageWriteError);

  expect(readBoth(database)).toEqual([1, 1]);
});

it.each([1, 2, 3])('completes a transaction that was killed after %d writes', writeCount => {
  const services = createFakeServices();
  const database = createDatabase(services);
  writeBoth(database, 1);
  services.keyValueStore.failWritesAfter(writeCount);

  writeBoth(database, 2);

  expect(readBoth(createDatabase(services))).toEqual([2, 2]);
});

it('repeats a write of one key with a single write to the store', () => {
  const services = createFakeServices();
  const database = createDatabase(services);
  database.write(first, 1);
  const set = jest.spyOn(services.keyValueStore, 'set');

  database.write(first, 2);

  expect(set.mock.calls).toEqual([['first', '2']]);
});

it('keeps an invalid value in quarantine when its key is written again', () => {
  const services = createFakeServices();
  services.keyValueStore.set('first', '"damaged');
  const database = createDatabase(services);

  database.write(first, database.read(first) ?? 1);

  expect(services.keyValueStore.getString('quarantine/first#1')).toBe('"damaged');
});

it('quarantines with the next write when the disk was full at the read', () => {
  const services = createFakeServices();
  services.keyValueStore.set('first', '"damaged');
  const database = createDatabase(services);
  services.keyValueStore.failWritesAfter(0);
  database.read(first);
  services.keyValueStore.allowWrites();

  database.write(first, 1);

  expect(services.keyValueStore.getString('quarantine/first#1')).toBe('"damaged');
});

it('quarantines a damaged journal', () => {
  const services = createFakeServices();
  services.keyValueStore.set('journal', '[["first",');

  createDatabase(services);

  expect(services.keyValueStore.getString('quarantine/journal#1')).toBe('[["first",');
});
