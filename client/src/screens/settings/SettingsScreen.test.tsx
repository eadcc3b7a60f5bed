import { buildCat, buildData, buildDayRecord, pressControls, renderApp, restartApp } from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Appearance } from 'react-native';

test.each(['Home', 'Calendar', 'Graphs', 'Community'])('the %s tab opens Settings', async (tabName) => {
  await renderApp({ data: buildData() });

  await pressControls(tabName, 'Settings');

  expect(screen.getByRole('heading', { name: 'Cats' })).toBeOnTheScreen();
});

test("Community's banner opens Settings with sharing at the top", async () => {
  await renderApp({ data: buildData() });

  await pressControls('Community', /^Sharing is off/);

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Community');
});

test('reordering cats changes the cat switcher and keeps the selection', async () => {
  await renderApp({
    data: buildData({
      cats: [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })],
      settings: { selectedCatId: 'momo' },
    }),
  });

  await pressControls('Settings', 'Reorder', 'Move Luna up', 'Back');

  expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual(['Luna', 'Momo']);
  expect(screen.getByRole('radio', { name: 'Momo' })).toBeChecked();
});

test('the dark appearance applies to the screens and to native dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();

  await pressControls('Settings', /^Appearance/, 'Dark');

  expect(screen.getByText('Cats')).toHaveStyle({ color: '#F9FAFB' });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the language follows the system by default', async () => {
  useLocales.mockReturnValue([{ languageCode: 'ja' }]);

  await renderApp({ data: buildData() });

  expect(screen.getByText('1月9日 土曜日')).toBeOnTheScreen();
});

test('after a restart, a chosen language applies to dates, numbers and seeded names', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ weightKg: 4.2 })] }) });

  await pressControls('Settings', /^Language/, 'Deutsch');
  await restartApp();

  expect(screen.getByText('Samstag, 9. Januar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gewicht')).toHaveDisplayValue('4,20');
  expect(screen.getByText('Frühstück')).toBeOnTheScreen();
});
