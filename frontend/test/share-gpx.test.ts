import { buildGpx } from '@ferngate/domain/gpx';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { deleteSharedFiles } from '@/services/share-file';
import { shareGpx } from '@/services/share-gpx';
import { createArea } from './support/fixtures';

const mockWrite = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...segments: string[]) {
    return { uri: segments.join('/'), create: jest.fn(), write: mockWrite };
  },
  Directory: function Directory(...segments: string[]) {
    return { exists: true, delete: () => mockDeleteDirectory(segments.join('/')) };
  },
}));

test('writes the GPX to the cache and opens the share sheet on it', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  const areas = [createArea()];
  await shareGpx(areas, 'My favourites');
  expect(mockWrite).toHaveBeenCalledWith(buildGpx(areas));
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/My-favourites.gpx', {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
    dialogTitle: 'My favourites',
  });
});

test('rejects on a device that cannot share files', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await expect(shareGpx([createArea()], 'Oak Wood')).rejects.toThrow('unavailable');
});

test('deleteSharedFiles deletes the directory of the shared files', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  await deleteSharedFiles();
  expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/shared');
});
