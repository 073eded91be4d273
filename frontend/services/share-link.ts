import type { Area } from '@ferngate/domain/schemas/area';
import { Platform, Share } from 'react-native';
import { offerToCopy } from './clipboard';

/** Shares the area's page on the companion site, which the API's server at `baseUrl` serves. */
export async function shareAreaLink(
  area: Pick<Area, 'id' | 'name'>,
  baseUrl: string
): Promise<void> {
  const url = `${baseUrl}/area/${area.id}`;
  // Android shares only `message`.
  const content = Platform.OS === 'android' ? { message: url } : { url };
  try {
    await Share.share({ title: area.name, ...content });
  } catch {
    await offerToCopy({ title: 'Share this link', text: url, copyLabel: 'Copy link' });
  }
}
