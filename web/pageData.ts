import type { QuizIntro } from '@core/api/generated';

export interface PageData {
  intro: QuizIntro;
  shareUrl: string;
}

/** Returns the quiz that the server embedded in the HTML, or null if the share code is unknown. */
export function readPageData(): PageData | null {
  return JSON.parse(document.getElementById('page-data')!.textContent);
}
