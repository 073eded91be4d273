import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

const SHARED_DIRECTORY_NAME = 'shared';

interface SharedFile {
  fileName: string;
  content: string;
  /** Android chooses the apps to offer by `mimeType`, and iOS by `uti`. */
  mimeType: string;
  uti: string;
  title: string;
}

/** Writes `content` to the cache directory and opens the share sheet. Rejects if either fails. */
export async function shareFile({
  fileName,
  content,
  mimeType,
  uti,
  title,
}: SharedFile): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error('File sharing is unavailable on this device');
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: title });
}

/** `shareFile` cannot delete its file, since the receiving app may read it at any later time. */
export async function deleteSharedFiles(): Promise<void> {
  if (!(await isAvailableAsync())) return;
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
