import { mkdir, writeFile } from 'node:fs/promises';

import type { PublishedQuiz } from '@tests/support/testAuthor';

import { printToPdf, readPdf } from '../support/documents';
import { test } from '../support/fixtures';
import { SAMPLES } from '../support/sampleQuizzes';
import { createCapture, describeDevice } from './capture';

for (const [sampleName, sample] of Object.entries(SAMPLES)) {
  test.describe(`${sampleName} text`, () => {
    let captureState: ReturnType<typeof createCapture>;
    let quiz: PublishedQuiz;

    async function saveOutput(name: string, image: Buffer) {
      await mkdir('screenshots/output', { recursive: true });
      await writeFile(`screenshots/output/${sampleName}-${name}.png`, image);
    }

    test.beforeEach(async ({ appUser, author, signIn }) => {
      captureState = createCapture(appUser, `author/${sampleName}`);
      await author.sendRequest('PATCH', '/me', {
        name: sample.participantName,
        organization: sample.organization,
      });
      quiz = await author.publishQuiz(sample.quiz);
      await signIn();
    });

    test('dashboard and settings', async ({ appUser, author }) => {
      await author.startAttempt(quiz, 'Noor');
      await appUser.page.reload();
      await captureState('dashboard', '4 questions');
      await appUser.pressControl(/^More actions/);
      await captureState('dashboard-menu', 'Duplicate');
      for (const action of ['Edit', 'Close', 'Delete']) {
        await appUser.pressControl(action);
        await captureState(`dashboard-menu-${action.toLowerCase()}`, 'Cancel');
        await appUser.pressControl('Cancel');
        await appUser.pressControl(/^More actions/);
      }
      await appUser.pressControl('Dismiss');
      await appUser.pressControl('Closed, 0', 'tab');
      await captureState('dashboard-empty-tab', 'No closed quizzes');
      await appUser.pressControl('Settings', 'tab');
      await captureState('settings', 'Profile');
      await appUser.pressControl(/^Organization/);
      await captureState('settings-profile', 'Your profile');
      await appUser.pressControl('Dismiss');
      await appUser.pressControl('Delete account');
      await captureState('settings-delete', 'Delete your account?');
    });

    test('bank and editor', async ({ appUser }) => {
      await appUser.pressControl('Question bank', 'tab');
      await captureState('bank', 'Add question');
      for (const type of ['Single choice', 'Short answer', 'True / false']) {
        await appUser.pressControl(new RegExp(`, ${type}$`));
        await captureState(`editor-${type.split(' ')[0].toLowerCase()}`, 'Edit question');
        await appUser.pressControl('Close');
      }
      await appUser.getControl(/, Single choice$/).click({ delay: 800 });
      await captureState('bank-selection', '1 selected');
      await appUser.pressControl('Add to quiz');
      await captureState('bank-selection-add', 'A new quiz');
      await appUser.pressControl('Dismiss');
      await appUser.pressControl('Delete');
      await captureState('bank-selection-delete', 'Delete 1 question?');
      await appUser.pressControl('Delete 1 question');
      await appUser.expectText('3 questions');
      await appUser.fillField('Search questions and tags', 'volcano');
      await captureState('bank-no-matches', 'No matching questions');
    });

    test('builder', async ({ appUser }) => {
      await appUser.pressControl(/^More actions/);
      await appUser.pressControl('Duplicate');
      await captureState('builder', 'Add from bank');
      await appUser.pressControl(/^Time limit/);
      await captureState('builder-time-limit', 'Set time limit');
      await appUser.pressControl('No time limit');
      await appUser.pressControl(/^Attempts/);
      await captureState('builder-attempts', '1 attempt');
      await appUser.pressControl('Dismiss');
      await appUser.pressControl('Leaderboard', 'switch');
      await captureState('builder-settings', 'Leaderboard');
      await appUser.pressControl('Remove question 4');
      await appUser.pressControl('Add from bank');
      await captureState('builder-picker', 'In this quiz');
      await appUser.pressControl('Close');
      await appUser.pressControl('Preview');
      await captureState('builder-preview', /This is a preview/);
      await appUser.pressControl('Close');
      await appUser.pressControl('Go back');
      await captureState('builder-unsaved', 'Discard your changes?');
    });

    test('editing a quiz that is in use', async ({ appUser, author }) => {
      await author.startAttempt(quiz, 'Noor');
      await appUser.page.reload();
      await appUser.page.waitForLoadState('networkidle');
      for (const label of [/^More actions/, 'Edit', 'Edit a copy', /^1\. /])
        await appUser.pressControl(label);
      await appUser.fillField('Question', 'Which gas do leaves take in?');
      await appUser.pressControl('Save');
      await captureState('builder-in-use', /^Your question edits are in your bank/);
      await appUser.pressControl('Publish');
      await captureState('builder-publish-copy', 'Close the original?');
    });

    test('sharing', async ({ page, browser, appUser, author }) => {
      await appUser.pressControl(/^Share /);
      await captureState('share', /0 started/);
      await appUser.pressControl('More ways to share');
      await captureState('share-menu', 'Send projector link');
      await appUser.pressControl('Dismiss');
      await page.evaluate(() => localStorage.setItem('preview.denyPermissions', 'yes'));
      await appUser.pressControl('Save QR image');
      await captureState('share-denied', 'Open settings');
      await saveOutput('qr-image', (await appUser.downloadFile('Share the image instead')).content);
      await appUser.pressControl('Not now');
      await appUser.pressControl('Show full screen');
      await captureState('share-full-screen', 'Started');
      await captureState('share-full-screen', 'Started', describeDevice(844, 390));
      await appUser.pressControl('Close');
      await appUser.pressControl('Download flyer PDF');
      for (const [layoutName, label] of Object.entries({ poster: 'Poster', handouts: '8 handouts' })) {
        await appUser.pressControl(label, 'tab');
        await captureState(`share-${layoutName}`, 'Paper size');
        await appUser.downloadFile('Download flyer PDF');
        const html = await page.locator('#print-frame').getAttribute('srcdoc');
        await saveOutput(layoutName, readPdf(await printToPdf(browser, html!)).image);
      }
      await author.closeQuiz(quiz);
      await appUser.pressControl('Close');
      await captureState('share-closed', 'Reopen');
    });

    test('results', async ({ appUser, author, server }) => {
      await appUser.pressControl(/, 4 questions, /);
      await captureState('results-empty', 'No submissions yet');
      const submitLateAnswers = await author.startAttempt(quiz, sample.participantName);
      server.backdateAttempts(quiz.id, quiz.timeLimitMin! * 60 + 134);
      await submitLateAnswers('Carbon dioxide', 'Water', 'stomata');
      await author.startAttempt(quiz, 'Noor');
      await author.submitAnswers(quiz, sample.participantName, 'Carbon dioxide', 'Water', 'stomata', 'True');
      await author.submitAnswers(quiz, 'Zoë', 'Oxygen', 'Light', 'veins');
      await captureState('results', 'Zoë');
      await appUser.pressControl('1 not submitted yet');
      await captureState('results-unsubmitted', 'Noor');
      await appUser.pressControl(/^Noor/);
      await captureState('results-unsubmitted-detail', /Answers stay on/);
      await appUser.pressControl('Delete this attempt');
      await captureState('results-delete', 'Delete this attempt?');
      await appUser.pressControl('Delete attempt');
      await captureState('results-unsubmitted-empty', 'All done');
      await appUser.pressControl('Back to results');
      await appUser.pressControl('1 arrived late, not counted');
      await captureState('results-late', /s late$/);
      await appUser.pressControl(/s late, /);
      await captureState('results-late-detail', 'Would score');
      await appUser.pressControl('Count these answers');
      await captureState('results-detail', 'Score');
      await appUser.pressControl('Go back');
      await appUser.pressControl('Back to results');
      await appUser.pressControl('Leaderboard', 'tab');
      await captureState('results-leaderboard', 'Results');
      await appUser.pressControl('Performance', 'tab');
      await captureState('results-performance', 'Score distribution');
      await appUser.pressControl(/^1\. /);
      await captureState('results-question', 'Skipped');
    });
  });
}
