import { renderApp, pressControl, pressControls } from '@mewtrition/test/app';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Alert, Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDialogs } from './dialogs';
import { devicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

describe('deviceDialogs', () => {
  function showDeleteDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
    const choice = deviceDialogs.showDialog({
      title: 'Delete?',
      message: 'This removes it.',
      cancelLabel: 'Cancel',
      options: [{ label: 'Delete', value: 'delete', isDestructive: true }],
    });
    const [, , buttons, alertOptions] = alert.mock.lastCall;
    return { choice, buttons, alertOptions };
  }

  test.each([
    ['destructive', 'delete'],
    ['cancel', null],
  ])('the %s button resolves to %s', async (style, expected) => {
    const { choice, buttons } = showDeleteDialog();

    buttons.find((button) => button.style === style).onPress();

    expect(await choice).toBe(expected);
  });

  test('dismissing the dialog resolves to null', async () => {
    const { choice, alertOptions } = showDeleteDialog();

    alertOptions.onDismiss();

    expect(await choice).toBeNull();
  });
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/photo.heic' }] }, 'file:///cache/photo.heic'],
  [{ canceled: true, assets: null }, null],
])('pickPhoto turns the picker result %j into %s', async (result, expected) => {
  launchImageLibraryAsync.mockResolvedValue(result);

  expect(await devicePhotoPicker.pickPhoto()).toBe(expected);
});

describe('DeviceDatePicker', () => {
  async function selectBirthDate(instant) {
    await renderApp({ services: { DatePicker: DeviceDatePicker } });
    await pressControls('Add a cat', /^Birth date/);
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, instant));
  }

  test('an instant just after local midnight gives its local date', async () => {
    await selectBirthDate(new Date(2020, 3, 12, 0, 30));

    expect(screen.getByLabelText('Birth date: April 12, 2020')).toBeOnTheScreen();
  });

  test("a selection unmounts Android's dialog and keeps the inline calendar of iOS", async () => {
    await selectBirthDate(new Date(2020, 3, 12));

    expect(screen.UNSAFE_queryAllByType(DateTimePicker)).toHaveLength(Platform.select({ android: 0, ios: 1 }));
  });

  test('a chosen date can be cleared', async () => {
    await selectBirthDate(new Date(2020, 3, 12));

    await pressControl('Clear Birth date');

    expect(screen.getByLabelText('Birth date: Choose a date')).toBeOnTheScreen();
  });
});
