import type { Difficulty, QuestionInput, QuestionType } from '@core/api/generated';

export interface BankFilter {
  text: string;
  difficulty: Difficulty | null;
  type: QuestionType | null;
}

export const EMPTY_FILTER: BankFilter = { text: '', difficulty: null, type: null };

export type SearchIndex<Question> = { question: Question; searchText: string }[];

// Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. The marks of other
// scripts, such as Devanagari and Thai, are part of the spelling and are kept.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]/g;
// Letters and quotes that Unicode does not decompose.
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');
const MAX_SUGGESTION_COUNT = 6;

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character]);
}

/** Folds each question's text once, so that a keystroke only has to compare strings. */
export function buildSearchIndex<Question extends QuestionInput>(
  questions: Question[],
): SearchIndex<Question> {
  return questions.map((question) => ({
    question,
    searchText: foldText([question.stem, ...question.tags].join(' #')),
  }));
}

/** Returns the questions that match the chips and contain every word of filter.text. */
export function filterQuestions<Question extends QuestionInput>(
  index: SearchIndex<Question>,
  { text, difficulty, type }: BankFilter,
): Question[] {
  const words = foldText(text).split(/\s+/);
  return index
    .filter(
      ({ question, searchText }) =>
        (!difficulty || question.difficulty === difficulty) &&
        (!type || question.type === type) &&
        words.every((word) => searchText.includes(word)),
    )
    .map(({ question }) => question);
}

/** Returns the tags of the bank, most used first. */
export function listTags(questions: QuestionInput[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const tag of questions.flatMap((question) => question.tags))
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  return [...countsByTag].sort((first, second) => second[1] - first[1]).map(([tag]) => tag);
}

export function suggestTags(knownTags: string[], chosenTags: string[], text: string): string[] {
  const searchText = foldText(text.trim());
  return knownTags
    .filter((tag) => !chosenTags.includes(tag) && foldText(`#${tag}`).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
