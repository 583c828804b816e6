import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses the last match, which is the one on top when a dialog repeats a button's label. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(elements[elements.length - 1]);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
  await press(new RegExp(`^${fieldLabel}`));
  fireEvent.press(await screen.findByText(optionLabel));
}

/** `isoDate` is `yyyy-MM-dd`, or `yyyy-MM-ddTHH:mm` for a field with a time. */
export async function pickDate(fieldLabel: string, isoDate: string): Promise<void> {
  await press(new RegExp(`^${fieldLabel}`));
  await fillField('Date picker', isoDate);
}

export async function waitUntilGone(text: Name): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
