import { putQuestion } from '@/services/api/questions';
import type { SqlDatabase } from '@/services/device/types';

import { cacheQuestions } from './bank';
import { DocumentCache } from './DocumentCache';
import { EditQueue } from './EditQueue';
import { migrateDatabase } from './schema';

/** Everything that the device stores for one author. */
export interface AuthorData {
  cache: DocumentCache;
  editQueue: EditQueue;
}

export async function openAuthorData(database: SqlDatabase, authorId: string): Promise<AuthorData> {
  await migrateDatabase(database);
  const cache = new DocumentCache(database, authorId);
  const editQueue = new EditQueue(database, authorId, async ({ questionId, input }) => {
    await cacheQuestions(cache, [await putQuestion(questionId, input)]);
  });
  await cache.loadDocuments();
  await editQueue.loadEdits();
  return { cache, editQueue };
}
