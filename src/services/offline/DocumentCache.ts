import { Observable } from '@core/Observable';

import type { SqlDatabase } from '@/services/device/types';

import type { Documents } from './schema';

export type DocumentKey = keyof Documents;

/** One author's documents. They are read from memory, and every change is written through to SQLite. */
export class DocumentCache extends Observable {
  private readonly documents = new Map<string, unknown>();
  private readonly database: SqlDatabase;
  private readonly authorId: string;
  private isClosed = false;
  private lastStatement: Promise<unknown> = Promise.resolve();

  constructor(database: SqlDatabase, authorId: string) {
    super();
    this.database = database;
    this.authorId = authorId;
  }

  async loadDocuments(): Promise<void> {
    const rows = await this.database.getAllAsync<{ key: string; json: string }>(
      'SELECT key, json FROM documents WHERE author_id = ?',
      [this.authorId],
    );
    for (const { key, json } of rows) this.documents.set(key, JSON.parse(json));
  }

  getDocument<Key extends DocumentKey>(key: Key): Documents[Key] | undefined {
    return this.documents.get(key) as Documents[Key] | undefined;
  }

  /** Returns whether there is a builder form or an AI card that is not on the server. */
  hasUnsavedWork(): boolean {
    const hasQuizForm = [...this.documents.keys()].some((key) => key.startsWith('quizForm:'));
    return hasQuizForm || this.getDocument('generationJob')?.status === 'done';
  }

  async setDocument<Key extends DocumentKey>(key: Key, document: Documents[Key]): Promise<void> {
    if (this.isClosed || document === this.documents.get(key)) return;
    this.documents.set(key, document);
    this.notifyListeners();
    await this.runStatement('REPLACE INTO documents (author_id, key, json) VALUES (?, ?, ?)', [
      this.authorId,
      key,
      JSON.stringify(document),
    ]);
  }

  /** Replaces a document with the server's. A response that a local change has outdated is fetched again. */
  async refreshDocument<Key extends DocumentKey>(
    key: Key,
    fetchDocument: (cachedDocument: Documents[Key] | undefined) => Promise<Documents[Key]>,
  ): Promise<void> {
    const cachedDocument = this.getDocument(key);
    const document = await fetchDocument(cachedDocument);
    const isOutdated = this.getDocument(key) !== cachedDocument;
    await (isOutdated ? this.refreshDocument(key, fetchDocument) : this.setDocument(key, document));
  }

  async deleteDocument(key: DocumentKey): Promise<void> {
    this.documents.delete(key);
    this.notifyListeners();
    await this.runStatement('DELETE FROM documents WHERE author_id = ? AND key = ?', [this.authorId, key]);
  }

  async deleteAllDocuments(): Promise<void> {
    await this.runStatement('DELETE FROM documents WHERE author_id = ?', [this.authorId]);
  }

  /** Ignores later writes, so that a response that arrives after sign-out stores nothing. */
  close(): void {
    this.isClosed = true;
  }

  /** Runs statements in the order of the calls. expo-sqlite would run them concurrently. */
  private runStatement(sql: string, parameters: string[]): Promise<unknown> {
    const statement = this.lastStatement.then(() => this.database.runAsync(sql, parameters));
    this.lastStatement = statement.catch(() => undefined);
    return statement;
  }
}
