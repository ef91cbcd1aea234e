import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingService } from './sharing-service';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareText('AA 943 has landed');

  expect(share).toHaveBeenCalledWith({ message: 'AA 943 has landed' });
});

it('shares a file with its MIME type and type identifier', async () => {
  await sharingService.shareFile({ fileName: 'trip.ics', mimeType: 'text/calendar', contents: '' });

  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'trip.ics').uri, {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});

it('overwrites a previously shared file of the same name', async () => {
  await sharingService.shareFile({ fileName: 'trip.txt', mimeType: 'text/plain', contents: 'First version' });
  await sharingService.shareFile({ fileName: 'trip.txt', mimeType: 'text/plain', contents: 'Second' });

  expect(await new File(Paths.cache, 'trip.txt').text()).toBe('Second');
});

it('returns the size and text of the picked file', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write('{}');
  const asset = { uri: file.uri, name: 'backup.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const pickedFile = await sharingService.pickFile();

  expect([pickedFile?.sizeBytes, await pickedFile?.readText()]).toEqual([2, '{}']);
});

it('returns null when picking is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await sharingService.pickFile()).toBeNull();
});

it('copies text to the clipboard', async () => {
  await sharingService.copyText('ABC123');

  expect(setStringAsync).toHaveBeenCalledWith('ABC123');
});
