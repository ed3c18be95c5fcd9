import type { AuthorResponse, Card, JobResponse, QuestionInput, QuizSummary } from '@core/api/generated';

import type { Bank } from '@/services/api/questions';
import type { SqlDatabase } from '@/services/device/types';
import type { GenerationFormValues } from '@/utils/generationForm';
import type { QuizFormValues } from '@/utils/quizForm';

/** An author's JSON documents by key. A change to one of these types needs an entry in MIGRATIONS. */
export interface Documents {
  author: AuthorResponse;
  quizzes: QuizSummary[];
  bank: Bank;
  generationForm: GenerationFormValues;
  /** The latest job, with the author's edits to its cards, until they are saved or discarded. */
  generationJob: JobResponse & { discardedCardIds?: Card['id'][] };
  /** The unsaved builder form of a quiz id, or of "new". */
  [key: `quizForm:${string}`]: QuizFormValues;
}

export interface QuestionEdit {
  sequence: number;
  questionId: string;
  input: QuestionInput;
  /** Set when the server has refused the edit. It is then not sent again until it is changed. */
  refusalMessage: string | null;
}

/** MIGRATIONS[n] upgrades the database from user_version n. Released entries never change. */
const MIGRATIONS = [
  `CREATE TABLE documents (
     author_id TEXT NOT NULL,
     key TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (author_id, key)
   );
   CREATE TABLE question_edits (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     author_id TEXT NOT NULL,
     question_id TEXT NOT NULL,
     json TEXT NOT NULL,
     refusal_message TEXT,
     UNIQUE (author_id, question_id)
   );`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row.user_version; version < MIGRATIONS.length; version++) {
    await database.execAsync(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
}
