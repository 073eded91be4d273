import { open, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { CommandError, getErrorMessage } from './command-error';

export interface ZipEntry {
  name: string;
  byteCount: number;
  open: () => Promise<Readable>;
}

/** Returns the size in bytes. Throws unless `filePath` is a regular file with content. */
export async function checkInputFile(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new CommandError(`${filePath} does not exist or is not a file.`);
  if (stats.size === 0) throw new CommandError(`${filePath} is empty.`);
  return stats.size;
}

export async function readBytes(
  filePath: string,
  position: number,
  length: number
): Promise<Buffer> {
  const file = await open(filePath);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

/** Yields the non-empty lines of UTF-8 `chunks`. `filePath` names their origin in the error. */
export async function* readLines(
  chunks: AsyncIterable<Uint8Array>,
  filePath: string
): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let partialLine = '';
  for await (const chunk of chunks) {
    let lines: string[];
    try {
      lines = decoder.decode(chunk, { stream: true }).split(/[\r\n]/);
    } catch {
      throw new CommandError(`${filePath} has text that is not UTF-8. Save it as UTF-8.`);
    }
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    yield* lines.filter(Boolean);
  }
  if (partialLine) yield partialLine;
}

/** Yields the files of a zip archive. An entry can be opened until the next one is requested. */
export async function* readZipEntries(filePath: string): AsyncGenerator<ZipEntry> {
  try {
    const archive = await yauzl.openPromise(filePath);
    for await (const entry of archive.eachEntry()) {
      if (entry.fileName.startsWith('__MACOSX/')) continue;
      yield {
        name: entry.fileName,
        byteCount: entry.uncompressedSize,
        open: () => archive.openReadStreamPromise(entry),
      };
    }
  } catch (error) {
    throw new CommandError(`${filePath} is not a complete zip archive: ${getErrorMessage(error)}`);
  }
}
