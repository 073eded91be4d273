import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, type ReactNode } from 'react';
import { releaseSheet, requestSheet, useSheetStore, withdrawSheet } from '@/store/sheet-store';
import { SheetModal, type SheetModalProps } from './sheet-modal';

export interface SheetProps extends Omit<SheetModalProps, 'isClosing' | 'onExited'> {
  visible: boolean;
}

/** A sheet that belongs to no screen, and so stays up whichever screen is focused. */
export function GlobalSheet({ visible, ...props }: SheetProps): ReactNode {
  const id = useId();
  const isPresented = useSheetStore((state) => state.presentedId === id);
  const isLatest = useSheetStore((state) => state.requestedIds.at(-1) === id);

  useEffect(() => {
    if (!visible) return;
    requestSheet(id);
    return () => withdrawSheet(id);
  }, [id, visible]);
  useEffect(() => () => releaseSheet(id), [id]);

  if (!isPresented) return null;
  return (
    <SheetModal {...props} isClosing={!visible || !isLatest} onExited={() => releaseSheet(id)} />
  );
}

/**
 * A bottom sheet. It leaves the screen while another screen or a later sheet is in front, and its
 * children unmount meanwhile, so their state belongs in the component that renders the sheet.
 */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  const isFocused = useIsFocused();
  return <GlobalSheet visible={visible && isFocused} {...props} />;
}
