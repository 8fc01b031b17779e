import { printAsync } from 'expo-print';
import { printHtml } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const rejectNextPrint = (code) =>
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

test('the page is sent to the print dialog', async () => {
  await printHtml('<p>Cowes</p>');

  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Cowes</p>' }));
});

test('closing the dialog without printing is not an error', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');

  await expect(printHtml('')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');

  await expect(printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
