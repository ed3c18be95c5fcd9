import { openMemoryDatabase } from '@tests/support/sqlite';

import type { SqlDatabase } from '../device/types';
import { DocumentCache } from './DocumentCache';
import { migrateDatabase } from './schema';

let database: SqlDatabase;
let cache: DocumentCache;

function buildBank(etag: string) {
  return { etag, questions: [] };
}

async function openCache(authorId: string) {
  await migrateDatabase(database);
  const newCache = new DocumentCache(database, authorId);
  await newCache.loadDocuments();
  return newCache;
}

beforeEach(async () => {
  database = await openMemoryDatabase();
  cache = await openCache('author');
  await cache.setDocument('bank', buildBank('stored'));
});

test('a document is there after a restart', async () => {
  expect((await openCache('author')).getDocument('bank')).toEqual(buildBank('stored'));
});

test('another author does not see the document', async () => {
  expect((await openCache('other author')).getDocument('bank')).toBeUndefined();
});

test('a response that a local change has outdated is not stored', async () => {
  const fetchBank = jest
    .fn()
    .mockResolvedValueOnce(buildBank('outdated'))
    .mockResolvedValueOnce(buildBank('current'));

  await Promise.all([
    cache.refreshDocument('bank', fetchBank),
    cache.setDocument('bank', buildBank('local')),
  ]);

  expect(cache.getDocument('bank')).toEqual(buildBank('current'));
});

test('a response that arrives after sign-out is not stored', async () => {
  cache.close();
  await cache.deleteAllDocuments();

  await cache.setDocument('bank', buildBank('late'));

  expect((await openCache('author')).getDocument('bank')).toBeUndefined();
});
