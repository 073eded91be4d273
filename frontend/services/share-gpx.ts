import { buildGpx, buildGpxFileName } from '@ferngate/domain/gpx';
import type { Area } from '@ferngate/domain/schemas/area';
import { shareFile } from './share-file';

export async function shareGpx(areas: Area[], title: string): Promise<void> {
  await shareFile({
    fileName: buildGpxFileName(title),
    content: buildGpx(areas),
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
    title,
  });
}
