import { screen } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  fillField,
  findControl,
  pressControl,
  pressControls,
} from '@tests/support/appActions';
import { findFreePort } from '@tests/support/devServer';
import { setUpApp } from '@tests/support/testApp';

async function openGeneration() {
  await pressControl('Question bank', 'tab');
  await pressControl('Generate with AI');
}

async function generateFromPrompt() {
  await fillField('What should the questions cover?', 'Photosynthesis');
  await pressControl('Generate');
}

describe('with a working AI service', () => {
  const app = setUpApp();

  beforeEach(() => app.launchSignedIn());

  test('4. AI from prompt', async () => {
    await openGeneration();
    await generateFromPrompt();
    await expectText('5 kept · 0 discarded');

    await pressControl('Discard', 'tab');
    await pressControl('Discard', 'tab');
    await pressControl('Save 3 to bank');

    await expectText('3 questions');
    expect((await app.author.listQuestions()).map(({ origin }) => origin)).toEqual(['ai', 'ai', 'ai']);
  });

  test('an edited card survives a restart, and is not in the bank yet', async () => {
    await openGeneration();
    await generateFromPrompt();
    await pressControl(/^Edit /);
    await fillField('Question', 'Edited stem');
    await pressControl('Done');
    await findControl('Edit Edited stem');

    app.restart();
    await openGeneration();

    await expectText('Edited stem');
    expect(await app.author.listQuestions()).toEqual([]);
  });

  test('cards generated from the builder are added to the quiz', async () => {
    await pressControls('Create', 'AI');
    await generateFromPrompt();

    await pressControl('Save 5 to bank');

    await expectLabel('Remove question 5');
  });

  test('a refused PDF is an inline error until it is removed', async () => {
    app.device.pickPdf.mockResolvedValue([
      { uri: 'file:///notes', name: 'notes.pdf', mimeType: 'application/pdf', byteCount: 9 },
    ]);
    await openGeneration();
    await pressControl('PDF', 'tab');

    await pressControls('Choose a PDF', 'Generate');
    await expectText('This file is not a PDF.');
    await pressControl('Remove the PDF');

    expect(screen.queryByText('This file is not a PDF.')).toBeNull();
  });

  test('a failed upload can be retried with the same form', async () => {
    await openGeneration();
    app.setServerReachable(false);
    await generateFromPrompt();
    await expectText('Generation failed');

    app.setServerReachable(true);
    await pressControl('Retry');

    await expectText('Review questions');
  });

  test('a denied camera leads to the device settings', async () => {
    app.device.takePhoto.mockResolvedValue('denied');
    await openGeneration();
    await pressControl('Photo', 'tab');

    await pressControls('Camera', 'Open settings');

    expect(app.device.openSettings).toHaveBeenCalled();
  });
});

describe('with an AI service that does not answer', () => {
  const app = setUpApp(async () => ({
    AI_BASE_URL: `http://127.0.0.1:${await findFreePort()}`,
    AI_MODEL: 'test-model',
  }));

  test('5. AI failure', async () => {
    await app.launchSignedIn();
    await openGeneration();

    await generateFromPrompt();

    await expectText('The AI service could not be reached. Your bank has not changed.');
    await expectLabel('Retry');
    expect(await app.author.listQuestions()).toEqual([]);
  });
});
