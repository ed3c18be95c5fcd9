import { expect } from '@playwright/test';
import { buildNumberedQuestions, buildShortAnswer } from '@tests/support/testAuthor';

import { BrowserUser } from './support/browserUser';
import { test } from './support/fixtures';
import { HOSTILE_TEXT } from './support/sampleText';

test('the code page accepts a code typed in lower case with a dash', async ({ page, pageUser, author }) => {
  const { shareCode, shareUrl } = await author.publishQuiz();
  await pageUser.openPath('/');

  await pageUser
    .getControl('Quiz code', 'textbox')
    .pressSequentially(`${shareCode.slice(0, 4)}-${shareCode.slice(4)}\n`.toLowerCase());

  await expect(page).toHaveURL(shareUrl);
});

test('markup in a title is shown as text', async ({ page, author }) => {
  await page.goto((await author.publishQuiz({ title: HOSTILE_TEXT })).shareUrl);

  await expect(page.getByRole('heading')).toHaveText(HOSTILE_TEXT);
});

test('a quiz can be taken by keyboard alone, with focus on each new question', async ({
  page,
  pageUser,
  author,
}) => {
  async function pressKeys(...keys: string[]) {
    for (const key of keys) await page.keyboard.press(key);
  }
  await page.goto(
    (await author.publishQuiz({ questions: [...buildNumberedQuestions(1), buildShortAnswer('a')] })).shareUrl,
  );

  await pressKeys('Tab', 'J', 'o', 'Enter');
  await expect(pageUser.getControl('Stem 1', 'heading')).toBeFocused();
  await pressKeys('Tab', 'Space', 'Tab', 'Enter');
  await expect(pageUser.getControl('Name the pores of a leaf.', 'heading')).toBeFocused();
  await pressKeys('Tab', 'a', 'Enter', 'Tab', 'Tab', 'Enter');

  await pageUser.expectText('2/2');
});

test('the answer field turns off autocorrect, autocomplete and spellcheck', async ({ pageUser, author }) => {
  await pageUser.startQuiz((await author.publishQuiz({ questions: [buildShortAnswer('a')] })).shareCode);

  const attributes = await pageUser
    .getControl('Your answer', 'textbox')
    .evaluate((input) =>
      ['autocorrect', 'autocomplete', 'spellcheck'].map((name) => input.getAttribute(name)),
    );

  expect(attributes).toEqual(['off', 'off', 'false']);
});

test('a quiz can be taken on an insecure origin with storage blocked', async ({ page, pageUser, author }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Storage is blocked', 'SecurityError');
      },
    });
  });
  await pageUser.startQuiz((await author.publishQuiz()).shareCode);
  await pageUser.chooseOptions('Right');

  await pageUser.submitQuiz();

  await pageUser.expectText('100%');
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
});

test('a second scan in a new tab shares its answers with the first tab', async ({
  context,
  pageUser,
  author,
  server,
}) => {
  const quiz = await author.publishQuiz();
  await pageUser.startQuiz(quiz.shareCode);
  const secondTab = new BrowserUser(await context.newPage(), server.origin);
  await secondTab.openPath(`/q/${quiz.shareCode}`);
  await secondTab.pressControl('Continue as Mateo');
  await secondTab.chooseOptions('Right');

  await pageUser.submitQuiz();

  await pageUser.expectText('100%');
});

test('Done clears the result from every tab', async ({ context, pageUser, author, server }) => {
  const quiz = await author.publishQuiz();
  await pageUser.startQuiz(quiz.shareCode);
  await pageUser.submitQuiz();
  await pageUser.expectText('0/1');
  const secondTab = new BrowserUser(await context.newPage(), server.origin);
  await secondTab.openPath(`/q/${quiz.shareCode}`);

  await secondTab.pressControl('Done');

  await pageUser.expectText('Your name');
});

test('the code page delivers unsent answers', async ({ page, pageUser, author }) => {
  const quiz = await author.publishQuiz();
  await pageUser.startQuiz(quiz.shareCode);
  await page.route('**/submissions', (route) => route.abort());
  await pageUser.submitQuiz();
  await pageUser.expectText('Saved, will send when online');

  await pageUser.openPath('/');
  await page.unrouteAll();

  await expect.poll(() => author.listScores(quiz)).toEqual([['Mateo', 0]]);
});

test('the link of a replaced quiz leads to the new version', async ({ page, pageUser, author }) => {
  const quiz = await author.publishQuiz();
  await author.replaceQuiz(quiz, 'Plants, corrected');
  await page.goto(quiz.shareUrl);

  await pageUser.pressControl('Open the new version');

  await pageUser.expectText('Plants, corrected');
});

test('the participant page loads no QR library', async ({ page, author }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));

  await page.goto((await author.publishQuiz()).shareUrl);

  expect(scripts).not.toEqual([]);
  expect((await Promise.all(scripts)).join()).not.toContain('errorCorrectionLevel');
});

test("the sign-in callback forwards only to the app's scheme", async ({ pageUser }) => {
  await pageUser.openPath('/auth/google/callback?redirect=/elsewhere#id_token=a.b.c&state=/elsewhere');

  await expect(pageUser.getControl('Open Quizfern', 'link')).toHaveAttribute(
    'href',
    'quizfern://auth/google?id_token=a.b.c',
  );
});
