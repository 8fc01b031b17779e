import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareCsv = (content) =>
  shareSheet.shareFile({ name: 'log.csv', mimeType: 'text/csv', content });

test('a file is shared under its name and MIME type', async () => {
  await shareCsv('Cowes');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/log\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('sharing a name again shares the new content', async () => {
  await shareCsv('Cowes');

  await shareCsv('Île de Groix');

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('Île de Groix');
});

test('a link is shared inside the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Follow Tern: https://example.com/w/token');

  expect(share).toHaveBeenCalledWith({ message: 'Follow Tern: https://example.com/w/token' });
});

test('a download is requested with its headers, and its file is shared', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(undefined);
  const headers = { authorization: 'Bearer token' };

  await shareSheet.shareDownload({ name: 'log.zip', url: 'https://server.test/export', headers });

  const [url, file, options] = downloadFile.mock.lastCall;
  expect([url, options.headers]).toEqual(['https://server.test/export', headers]);
  expect(shareAsync.mock.lastCall[0]).toBe(file.uri);
});

test('shared files can be deleted', async () => {
  await shareCsv('Cowes');

  await shareSheet.deleteSharedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
