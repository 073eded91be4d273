import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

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
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: title });
}
