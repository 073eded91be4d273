import { fireEvent, screen } from '@testing-library/react-native';

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
