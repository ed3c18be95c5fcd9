import { screen, userEvent } from '@testing-library/react-native';
import {
  expectLabel,
  expectText,
  fillField,
  findControl,
  pressControl,
  pressControls,
  pressTwice,
  writeStatement,
} from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';

const app = setUpApp();

async function openBank() {
  await app.launchSignedIn();
  await pressControl('Question bank', 'tab');
}

async function openEditor() {
  await openBank();
  await pressControl('Add question');
}

async function writeOptions(first: string, second: string) {
  await fillField('Question', 'Which gas do plants take in?');
  await fillField('Option 1', first);
  await fillField('Option 2', second);
}

test('2. Manual question', async () => {
  await openEditor();
  await writeOptions('Oxygen', 'Carbon dioxide');
  await pressControl('Option 1 is correct', 'checkbox');
  await pressControl('Option 2 is correct', 'checkbox');

  await pressControl('Save');
  await expectText('Mark exactly one option as correct.');
  await pressControl('Option 1 is correct', 'checkbox');
  await pressControl('Save');

  await expectLabel('Which gas do plants take in?, Medium, Single choice');
});

test('3. Search and filter', async () => {
  await app.author.createQuestion({ stem: 'What is 3/4 + 1/8?', tags: ['fractions'], difficulty: 'easy' });
  await openBank();

  await fillField('Search questions and tags', 'fractions');
  await pressControl('Hard', 'checkbox');
  await expectText('No matching questions');
  await pressControl('Easy', 'checkbox');

  await expectText('What is 3/4 + 1/8?');
});

test('a duplicate option is an inline error', async () => {
  await openEditor();
  await writeOptions('Oxygen', ' Oxygen ');

  await pressControl('Save');

  await expectText('This is the same as an option above.');
});

test('changing the type and back keeps the options', async () => {
  await openEditor();
  await writeOptions('Oxygen', 'Carbon dioxide');

  await pressControl('Short', 'tab');
  await pressControl('Multiple', 'tab');

  expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Carbon dioxide');
});

test('pasted text keeps its line breaks and markup', async () => {
  const stem = 'Is "a < b" & \'b < c\'\nenough?';
  await openEditor();
  await writeStatement(stem);

  await pressControl('Save');

  await expectText('Question saved.');
  expect(await app.author.listQuestions()).toMatchObject([{ stem }]);
});

test("the author's own tags are suggested", async () => {
  await app.author.createQuestion({ tags: ['fractions'] });
  await openBank();
  await expectText('1 question');
  await pressControl('Add question');

  await pressControl('Add tag fractions');

  await expectLabel('Remove tag fractions');
});

test('a double tap on "Save and add another" creates one question', async () => {
  await openEditor();
  await writeStatement('Leaves are green.');

  await pressTwice('Save and add another');

  await expectText('Question saved.');
  expect(await app.author.listQuestions()).toHaveLength(1);
});

test('leaving an edited question asks first', async () => {
  await openEditor();
  await fillField('Question', 'Half written');

  await pressControls('Close', 'Keep editing');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Half written');
});

test('"Select all visible" deletes only the questions that match', async () => {
  for (const stem of ['Leaf 1', 'Leaf 2', 'Root']) await app.author.createQuestion({ stem });
  await openBank();
  await fillField('Search questions and tags', 'leaf');

  await userEvent.longPress(await findControl(/^Leaf 1, /));
  await pressControls('Select all visible', 'Delete', 'Delete 2 questions');

  await expectText('1 question');
  expect(await app.author.listQuestions()).toMatchObject([{ stem: 'Root' }]);
});

test('a selection can be added to a draft', async () => {
  await app.author.createQuiz();
  await app.author.createQuestion({ stem: 'Root' });
  await openBank();

  await userEvent.longPress(await findControl(/^Root, /));
  await pressControls('Add to quiz', 'Plants');

  await expectText('2. Root');
});
