import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { backend } from './backend';
import type { TestServices } from './createTestServices';

/** Waits for the control and presses it. Of several matches, the last is the one on top. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Presses the button that is closest to `text`, in a list that other tests also add to. */
export async function pressButtonNear(text: string, name: string) {
  let element = await screen.findByText(text);
  while (within(element).queryAllByRole('button', { name }).length === 0) element = element.parent;
  await act(async () => void fireEvent.press(within(element).getByRole('button', { name })));
}

export async function fillInput(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export function setOnline(services: TestServices, isOnline: boolean) {
  return act(async () => services.connectivity.setOnline(isOnline));
}

/** Completes the email and code steps of an open sign-in screen. */
export async function signInByCode(email: string) {
  await fillInput('Email', email);
  await pressControl('Send code');
  await screen.findByText('Check your email');
  await fillInput('Sign-in code', await backend.readSignInCode(email));
}
