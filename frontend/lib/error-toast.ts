import { showToast } from '@/components/ui/toast';
import { getErrorMessage } from '@/lib/errors';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
