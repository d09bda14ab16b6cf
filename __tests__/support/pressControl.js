import {fireEvent, screen} from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}
