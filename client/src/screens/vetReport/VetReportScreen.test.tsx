import {
  buildData,
  buildDayRecord,
  pickDate,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  renderApp,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

let sharePdf;

beforeEach(async () => {
  const dayRecords = [
    buildDayRecord({ date: '2026-06-01', memo: 'Dental cleaning' }),
    buildDayRecord({ date: '2026-12-20', memo: 'Hairball', weightKg: 4.6 }),
  ];
  const services = await renderApp({ data: buildData({ dayRecords }) });
  sharePdf = services.documents.sharePdf;
  await pressControls('Graphs', 'Vet report');
});

test('the report covers three months by default', async () => {
  await pressControl('Share PDF');

  expect(sharePdf).toHaveBeenCalledWith({
    fileName: 'Momo vet report 2026-10-12 to 2027-01-09.pdf',
    html: expect.stringContaining('Hairball'),
  });
  expect(screen.getByText('The report was created.')).toBeOnTheScreen();
});

test('the screen counts what the chosen preset holds', async () => {
  await pressControl('1 year');

  expect(screen.getByLabelText('3, days with meals')).toBeOnTheScreen();
  expect(screen.getByLabelText('1, weight')).toBeOnTheScreen();
  expect(screen.getByLabelText('2, memos')).toBeOnTheScreen();
});

test('a custom range limits the report to its dates', async () => {
  await pickDate('First day', '2026-06-01');
  await pickDate('Last day', '2026-12-19');

  await pressControl('Share PDF');

  const [{ html }] = sharePdf.mock.lastCall;
  expect(html).toContain('Dental cleaning');
  expect(html).not.toContain('Hairball');
});

test('a custom range selects no preset', async () => {
  await pickDate('First day', '2026-06-01');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a range without records says so before sharing', async () => {
  await pickDate('Last day', '2025-01-01');

  expect(screen.getByText(/Nothing is recorded in this period/)).toBeOnTheScreen();
});

test('the button shows progress until sharing ends', async () => {
  sharePdf.mockReturnValue(new Promise(() => undefined));

  await pressControl('Share PDF');

  expect(screen.getByLabelText('Creating the report…')).toBeBusy();
});

test('two quick presses share one report', async () => {
  await pressControlTwiceQuickly('Share PDF');

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test('changing the range clears the confirmation', async () => {
  await pressControls('Share PDF', '1 week');

  expect(screen.queryByText('The report was created.')).toBeNull();
});

describe('when sharing fails', () => {
  beforeEach(async () => {
    sharePdf.mockRejectedValueOnce(new Error('No space left on device'));
    await pressControl('Share PDF');
  });

  test('the screen says so', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/The report couldn't be created or shared/);
  });

  test('a successful retry clears the failure', async () => {
    await pressControl('Share PDF');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
