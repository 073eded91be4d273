import { getErrorMessage } from '@/lib/errors';
import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
