import { askToConfirm } from './confirm';

export function confirmDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard what you wrote?',
    message: 'It hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep writing',
    destructive: true,
  });
}
