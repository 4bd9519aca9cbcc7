import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const nativeSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
