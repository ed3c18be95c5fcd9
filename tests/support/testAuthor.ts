import { randomUUID } from 'node:crypto';

import type {
  ParticipantQuestion,
  QuestionInput,
  QuestionResponse,
  QuizDetail,
  QuizInput,
  QuizSummary,
  SessionResponse,
  SubmissionSummary,
} from '@core/api/generated';
import type { AxiosInstance } from 'axios';

export type PublishedQuiz = QuizDetail & { shareCode: string; shareUrl: string };
export type QuizOptions = Partial<QuizInput> & { questions?: Partial<QuestionInput>[] };

/** Returns options from texts, where a leading "*" marks a correct one. */
export function buildOptions(...texts: string[]) {
  return texts.map((text) => ({ text: text.replace(/^\*/, ''), isCorrect: text.startsWith('*') }));
}

export function buildQuestion(overrides: Partial<QuestionInput> = {}): QuestionInput {
  return {
    type: 'single_choice',
    stem: 'Which is right?',
    options: buildOptions('*Right', 'Wrong'),
    acceptedAnswers: [],
    difficulty: 'medium',
    tags: [],
    points: 1,
    ...overrides,
  };
}

export function buildShortAnswer(...acceptedAnswers: string[]): QuestionInput {
  return buildQuestion({
    type: 'short_answer',
    stem: 'Name the pores of a leaf.',
    options: [],
    acceptedAnswers,
  });
}

export function buildNumberedQuestions(questionCount: number): QuestionInput[] {
  return Array.from({ length: questionCount }, (_, index) => buildQuestion({ stem: `Stem ${index + 1}` }));
}

function buildResponse({ id, type, options }: ParticipantQuestion, answer: string) {
  if (type === 'short_answer') return { questionId: id, textAnswer: answer };
  return {
    questionId: id,
    selectedOptionIds: options.filter((option) => option.text === answer).map((option) => option.id),
  };
}

/** Arranges and inspects an account through the HTTP API. */
export class TestAuthor {
  readonly session: SessionResponse;
  private readonly http: AxiosInstance;

  constructor(http: AxiosInstance, session: SessionResponse) {
    this.http = http;
    this.session = session;
  }

  async sendRequest(method: string, url: string, data?: unknown) {
    return (
      await this.http.request({
        method,
        url,
        data,
        headers: { Authorization: `Bearer ${this.session.accessToken}` },
      })
    ).data;
  }

  createQuestion(overrides?: Partial<QuestionInput>): Promise<QuestionResponse> {
    return this.sendRequest('POST', '/questions', buildQuestion(overrides));
  }

  async createQuiz({ questions = [{}], ...settings }: QuizOptions = {}): Promise<QuizDetail> {
    const questionIds = [];
    for (const question of questions) questionIds.push((await this.createQuestion(question)).id);
    return this.sendRequest('POST', '/quizzes', { title: 'Plants', questionIds, ...settings });
  }

  async publishQuiz(options?: QuizOptions): Promise<PublishedQuiz> {
    return this.sendRequest('POST', `/quizzes/${(await this.createQuiz(options)).id}/publish`);
  }

  /** Publishes a new version of quiz and closes the original. */
  async replaceQuiz(quiz: PublishedQuiz, title: string): Promise<PublishedQuiz> {
    await this.startAttempt(quiz, 'Noor');
    const copy = await this.sendRequest('PUT', `/quizzes/${quiz.id}`, { ...quiz, title });
    return this.sendRequest('POST', `/quizzes/${copy.id}/publish`, { closeOriginal: true });
  }

  closeQuiz(quiz: QuizSummary): Promise<QuizDetail> {
    return this.sendRequest('POST', `/quizzes/${quiz.id}/close`);
  }

  async listQuestions(): Promise<QuestionResponse[]> {
    return (await this.sendRequest('GET', '/questions')).items;
  }

  async listQuizzes(): Promise<QuizSummary[]> {
    return (await this.sendRequest('GET', '/quizzes')).items;
  }

  /** Returns [name, score] for each submission, by name. */
  async listScores(quiz: QuizSummary): Promise<[string, number][]> {
    const { items } = await this.sendRequest('GET', `/quizzes/${quiz.id}/submissions?sort=name`);
    return items.map((item: SubmissionSummary) => [item.participantName, item.score]);
  }

  /** Starts an attempt on a new device, and returns a function that submits its answers in order. */
  async startAttempt({ shareCode }: PublishedQuiz, participantName: string) {
    const attemptId = randomUUID();
    const headers = { 'X-Device-Token': randomUUID() };
    const { data } = await this.http.post(
      `/q/${shareCode}/attempts`,
      { attemptId, participantName },
      { headers },
    );
    return async (...answers: string[]) => {
      const responses = answers.map((answer, index) => buildResponse(data.questions[index], answer));
      // A late submission is a 409, which some tests arrange on purpose.
      await this.http.post(
        `/q/${shareCode}/submissions`,
        { attemptId, responses },
        { headers, validateStatus: (status) => status === 200 || status === 409 },
      );
    };
  }

  async submitAnswers(quiz: PublishedQuiz, participantName: string, ...answers: string[]): Promise<void> {
    const submit = await this.startAttempt(quiz, participantName);
    await submit(...answers);
  }
}
