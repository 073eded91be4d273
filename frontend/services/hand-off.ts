import {
  buildNavigationUrl,
  formatCoordinates,
  type Destination,
} from '@ferngate/domain/navigation-url';
import { Linking, Platform } from 'react-native';
import { offerToCopy } from './clipboard';

/** Opens the device's navigation app at `destination`, or else shows the coordinates to copy. */
export async function openNavigationApp(destination: Destination): Promise<void> {
  try {
    // `canOpenURL` is not asked first: since Android 11 it denies `geo:` URLs that do open.
    await Linking.openURL(buildNavigationUrl(destination, Platform.OS));
  } catch {
    await offerToCopy({
      title: 'Couldn’t open a navigation app',
      text: formatCoordinates(destination),
      copyLabel: 'Copy coordinates',
    });
  }
}
