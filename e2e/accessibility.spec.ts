import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import type { BrowserUser } from './support/browserUser';
import { test } from './support/fixtures';
import { PARTICIPANT_SCENARIOS } from './support/participantStates';
import { SAMPLES } from './support/sampleQuizzes';

async function expectNoViolations(user: BrowserUser, stateName: string, expectedText: string | RegExp) {
  await user.expectText(expectedText);
  const { violations } = await new AxeBuilder({ page: user.page }).analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html)}`),
      stateName,
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [scenarioName, visitStates] of Object.entries(PARTICIPANT_SCENARIOS)) {
      test(`axe finds no violation in the ${scenarioName} states`, async ({
        participant,
        author,
        server,
      }) => {
        await visitStates({
          participant,
          author,
          server,
          sample: SAMPLES.ordinary,
          onState: (...state) => expectNoViolations(participant, ...state),
        });
      });
    }

    test('axe finds no violation on the projector page', async ({ pageUser, author }) => {
      await pageUser.openPath(`/present/${(await author.publishQuiz()).shareCode}`);

      await expectNoViolations(pageUser, 'projector', 'Plants');
    });
  });
}
