import { CLIENTS, test } from '../support/fixtures';
import { PARTICIPANT_SCENARIOS } from '../support/participantStates';
import { SAMPLES } from '../support/sampleQuizzes';
import { createCapture, describeDevice } from './capture';

for (const [sampleName, sample] of Object.entries(SAMPLES)) {
  for (const client of CLIENTS) {
    test.describe(`${client}, ${sampleName} text`, () => {
      test.use({ client });

      for (const [scenarioName, visitStates] of Object.entries(PARTICIPANT_SCENARIOS)) {
        test(scenarioName, async ({ participant, author, server }) => {
          await visitStates({
            participant,
            author,
            server,
            sample,
            onState: createCapture(participant, `participant-${client}/${sampleName}`),
          });
        });
      }
    });
  }

  test(`page before its script arrives, ${sampleName} text`, async ({ page, pageUser, author }) => {
    const captureState = createCapture(pageUser, `participant-page/${sampleName}`);
    await page.route('**/*.js', (route) => route.abort());
    await page.goto((await author.publishQuiz(sample.quiz)).shareUrl);
    await captureState('loading', /^Loading/);
  });

  test(`page on a laptop, ${sampleName} text`, async ({ pageUser, author }) => {
    const captureState = createCapture(pageUser, `participant-page/${sampleName}`);
    const laptop = describeDevice(1280, 720);
    const { shareCode } = await author.publishQuiz(sample.quiz);

    await pageUser.openPath(`/present/${shareCode}`);
    await captureState('projector', 'Quizfern', laptop);
    await captureState('projector', 'Quizfern');
    await pageUser.openPath(`/q/${shareCode}`);
    await captureState('intro', 'Your name', laptop);
    await pageUser.startAttempt(sample.participantName);
    await captureState('single-choice', 'Choose one', laptop);
    await pageUser.submitQuiz();
    await captureState('result', 'time taken', laptop);
    await pageUser.openPath('/auth/google/callback');
    await captureState('sign-in-callback', 'Almost there');
  });
}
