import { File } from 'expo-file-system';

import { replaceNativeModules } from '../../../../dev/testing/nativeModules';

const shareAsync = jest.fn(async (_uri: string) => {});
replaceNativeModules({ ExpoSharing: { shareAsync } });

const { nativeSharing } = jest.requireActual<typeof import('../sharing')>('../sharing');

async function shareFile(): Promise<File> {
  await nativeSharing.shareCsvFile('log.csv', 'Tarih;İstasyon');
  return new File(shareAsync.mock.lastCall?.[0] ?? '');
}

it('shares a file that holds the content', async () => {
  const file = await shareFile();

  expect(await file.text()).toBe('Tarih;İstasyon');
});

it('deletes the shared files', async () => {
  const file = await shareFile();

  await nativeSharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
