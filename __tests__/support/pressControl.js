import {fireEvent, fireEventAsync, screen} from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

/** Unlike `pressControl`, also waits for the updates that the press starts. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}
