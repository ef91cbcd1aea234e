import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, SharingService } from '../platform-services';

/** iOS selects share targets by uniform type identifier, not by MIME type. */
const TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/plain': 'public.plain-text',
  'text/calendar': 'com.apple.ical.ics',
  'application/json': 'public.json',
};

export const sharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    // There is no type filter, because Android's document providers report JSON under several MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
