import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { GlobalSheet } from './sheet';
import { Text } from './text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  isOpen: boolean;
}

const useConfirmStore = create<ConfirmState>(() => ({ request: null, isOpen: false }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ isOpen: false });
}

/** Resolves to false when the question is cancelled, dismissed or replaced by a later one. */
export function askToConfirm(options: ConfirmOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => {
    useConfirmStore.setState({ request: { ...options, resolve }, isOpen: true });
  });
}

export function ConfirmHost(): ReactNode {
  const { request, isOpen } = useConfirmStore();
  useEffect(() => () => settleRequest(false), []);

  if (!request) return null;
  return (
    <GlobalSheet
      visible={isOpen}
      title={request.title}
      onClose={() => settleRequest(false)}
      footer={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'destructive' : 'primary'}
            onPress={() => settleRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => settleRequest(false)}
          />
        </>
      }>
      <Text>{request.message}</Text>
    </GlobalSheet>
  );
}
