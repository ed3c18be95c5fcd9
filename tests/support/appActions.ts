/** Acts on the rendered app by role and label, waiting for each control as a user would. */

import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

export function findControl(name: Name, role = 'button') {
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  // A dialog comes last in the tree, and its button is the one that can be pressed.
  return waitFor(() => screen.getAllByRole(platformRole, { name, disabled: false }).at(-1)!);
}

export async function pressControl(name: Name, role?: string) {
  await userEvent.press(await findControl(name, role));
}

export async function pressControls(...names: Name[]) {
  for (const name of names) await pressControl(name);
}

export async function pressTwice(name: Name) {
  const button = await findControl(name);
  fireEvent.press(button);
  fireEvent.press(button);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: Name) {
  await waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export async function expectLabel(label: Name) {
  await waitFor(() => expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen());
}

export async function startAttempt(name = 'Mateo') {
  await fillField('Your name', name);
  await pressControl('Start');
  await expectText(/^Question 1 of/);
}

/** Chooses one option for each question in turn, and stays on the last of them. */
export async function chooseOptions(...optionTexts: string[]) {
  for (const [index, text] of optionTexts.entries()) {
    if (index > 0) await pressControl('Next');
    await pressControl(text, 'radio');
  }
}

export async function submitQuiz() {
  await pressControl('Submit');
  await expectText('Submit your answers?');
  await pressControl('Submit');
}

/** Fills the open question editor with a true statement. */
export async function writeStatement(stem: string) {
  await pressControl('True / false', 'tab');
  await fillField('Question', stem);
  await pressControl('True', 'radio');
}
