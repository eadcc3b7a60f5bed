import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs timers and promises. The default is long enough for navigation and storage writes to finish. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the control with this accessible label. A row's label joins its texts with ", ". */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function pressControls(...labels) {
  for (const label of labels) await pressControl(label);
}

export async function pressControlTwiceQuickly(label) {
  const control = screen.getByLabelText(label);
  // Inside one act scope, React does not render between the presses.
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function typeAndBlur(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

export async function pickDate(fieldLabel, date) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await typeText('Date picker', date);
}
