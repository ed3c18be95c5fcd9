import { getErrorCode, getErrorMessage, isRetryable } from '@core/api/errors';
import type { QuestionInput } from '@core/api/generated';
import { Observable } from '@core/Observable';

import type { SqlDatabase } from '@/services/device/types';

import type { QuestionEdit } from './schema';

type EditSender = (edit: QuestionEdit) => Promise<void>;

/** One author's question edits that the server has not confirmed. It holds the latest edit of a question. */
export class EditQueue extends Observable {
  private readonly database: SqlDatabase;
  private readonly authorId: string;
  private readonly sendEdit: EditSender;
  private edits: QuestionEdit[] = [];
  private runningFlush: Promise<void> | null = null;
  private isClosed = false;

  /** sendEdit must be idempotent: an edit whose response is lost is sent again. */
  constructor(database: SqlDatabase, authorId: string, sendEdit: EditSender) {
    super();
    this.database = database;
    this.authorId = authorId;
    this.sendEdit = sendEdit;
  }

  readonly getEdits = (): QuestionEdit[] => this.edits;

  async loadEdits(): Promise<void> {
    const rows = await this.database.getAllAsync<Omit<QuestionEdit, 'input'> & { json: string }>(
      `SELECT sequence, question_id AS questionId, json, refusal_message AS refusalMessage
       FROM question_edits WHERE author_id = ? ORDER BY sequence`,
      [this.authorId],
    );
    this.edits = rows.map(({ json, ...edit }) => ({ ...edit, input: JSON.parse(json) }));
    this.notifyListeners();
  }

  addEdit(questionId: string, input: QuestionInput): Promise<void> {
    return this.runStatement('REPLACE INTO question_edits (author_id, question_id, json) VALUES (?, ?, ?)', [
      this.authorId,
      questionId,
      JSON.stringify(input),
    ]);
  }

  discardEdits(questionIds: string[]): Promise<void> {
    return this.runStatement(
      'DELETE FROM question_edits WHERE author_id = ? AND question_id IN (SELECT value FROM json_each(?))',
      [this.authorId, JSON.stringify(questionIds)],
    );
  }

  discardAllEdits(): Promise<void> {
    return this.runStatement('DELETE FROM question_edits WHERE author_id = ?', [this.authorId]);
  }

  /** Sends the waiting edits in order. It rejects, and keeps the rest, if the server cannot take them now. */
  flushEdits(): Promise<void> {
    this.runningFlush ??= this.sendWaitingEdits().finally(() => {
      this.runningFlush = null;
    });
    return this.runningFlush;
  }

  /** Stops sending, so that no edit goes out with the token of the next author to sign in. */
  close(): void {
    this.isClosed = true;
  }

  private async sendWaitingEdits(): Promise<void> {
    while (!this.isClosed) {
      const edit = this.edits.find(({ refusalMessage }) => refusalMessage === null);
      if (!edit) return;
      // The statements match on sequence, so they leave alone a newer edit of the same question.
      try {
        await this.sendEdit(edit);
        await this.runStatement('DELETE FROM question_edits WHERE sequence = ?', [edit.sequence]);
      } catch (error) {
        if (isRetryable(error) || getErrorCode(error) === 'unauthorized') throw error;
        await this.runStatement('UPDATE question_edits SET refusal_message = ? WHERE sequence = ?', [
          getErrorMessage(error),
          edit.sequence,
        ]);
      }
    }
  }

  private async runStatement(sql: string, parameters: (string | number)[]): Promise<void> {
    await this.database.runAsync(sql, parameters);
    await this.loadEdits();
  }
}
