import { Linking } from 'react-native';
import { showToast } from '@/components/ui/toast';

/** Opens a web page or a `mailto:` address in another app. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: 'No app on this phone can open this link' })
  );
}
