import { setStringAsync } from 'expo-clipboard';
import { askToConfirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';

interface CopyOffer {
  title: string;
  text: string;
  copyLabel: string;
}

/** Shows `text` with a button that copies it, for when no other app could take it. */
export async function offerToCopy({ title, text, copyLabel }: CopyOffer): Promise<void> {
  if (!(await askToConfirm({ title, message: text, confirmLabel: copyLabel }))) return;
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast({ message: isCopied ? 'Copied' : 'Couldn’t copy' });
}
