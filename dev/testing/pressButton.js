import { act, fireEvent, screen } from '@testing-library/react-native';

/** The last match is on the topmost screen or sheet. */
async function findButton(name) {
  return (await screen.findAllByRole('button', { name })).at(-1);
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
}

/** Both presses arrive before the next render, as they do while the JavaScript thread is busy. */
export async function pressButtonTwice(name) {
  const button = await findButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
