import { ApiError, NetworkError } from '@core/api/errors';
import { openMemoryDatabase } from '@tests/support/sqlite';
import { buildQuestion } from '@tests/support/testAuthor';

import type { SqlDatabase } from '../device/types';
import { EditQueue } from './EditQueue';
import { migrateDatabase, type QuestionEdit } from './schema';

const sendEdit = jest.fn<Promise<void>, [QuestionEdit]>();
let database: SqlDatabase;
let queue: EditQueue;

async function openQueue(authorId: string) {
  const newQueue = new EditQueue(database, authorId, sendEdit);
  await newQueue.loadEdits();
  return newQueue;
}

function listSentStems() {
  return sendEdit.mock.calls.map(([edit]) => edit.input.stem);
}

beforeEach(async () => {
  sendEdit.mockReset();
  database = await openMemoryDatabase();
  await migrateDatabase(database);
  queue = await openQueue('author');
  await queue.addEdit('1', buildQuestion({ stem: 'First' }));
  await queue.addEdit('2', buildQuestion({ stem: 'Second' }));
});

test('simultaneous flushes send each edit once, in order', async () => {
  await Promise.all([queue.flushEdits(), queue.flushEdits()]);

  expect(listSentStems()).toEqual(['First', 'Second']);
});

test('an edit made while its question is being sent is sent too', async () => {
  sendEdit.mockImplementationOnce(() => queue.addEdit('1', buildQuestion({ stem: 'Newer' })));

  await queue.flushEdits();

  expect(listSentStems()).toEqual(['First', 'Second', 'Newer']);
});

test('a network failure keeps the remaining edits on disk', async () => {
  sendEdit.mockResolvedValueOnce().mockRejectedValueOnce(new NetworkError());

  await expect(queue.flushEdits()).rejects.toThrow(NetworkError);

  expect((await openQueue('author')).getEdits()).toMatchObject([{ questionId: '2', refusalMessage: null }]);
});

test('a refused edit is marked and does not block the next', async () => {
  sendEdit.mockRejectedValueOnce(new ApiError(409, { code: 'bank_full', message: 'The bank is full.' }));

  await queue.flushEdits();

  expect(queue.getEdits()).toMatchObject([{ questionId: '1', refusalMessage: 'The bank is full.' }]);
});

test('a closed queue stops sending', async () => {
  sendEdit.mockImplementationOnce(async () => queue.close());

  await queue.flushEdits();

  expect(listSentStems()).toEqual(['First']);
});

test("another author's queue is empty", async () => {
  expect((await openQueue('other author')).getEdits()).toEqual([]);
});
