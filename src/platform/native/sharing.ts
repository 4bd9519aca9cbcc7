import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  deleteSharedFiles: async () => getExportDirectory().delete(),
};
