import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { navigationRef } from '@/app/navigation-ref';
import { askToConfirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { renderInScreen } from './support/render';

const QUESTION = { title: 'Discard?', message: 'The note will go.', confirmLabel: 'Discard' };

function NoteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [text, setText] = useState('');
  return (
    <Sheet visible={isOpen} title="Your note" onClose={() => setIsOpen(false)}>
      <TextField label="Note" value={text} onChangeText={setText} />
    </Sheet>
  );
}

describe('Sheet', () => {
  beforeEach(() => renderInScreen(<NoteSheet />));

  it('closes on Android’s back button', async () => {
    await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Your note')).not.toBeOnTheScreen();
  });

  it('does not cover another screen', async () => {
    await act(async () => navigationRef.navigate('SignIn'));

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  it('returns with its text when its screen is focused again', async () => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'Go in October');
    await act(async () => navigationRef.navigate('SignIn'));
    await act(async () => navigationRef.goBack());

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Go in October');
  });

  it('takes turns with a confirmation, so that one modal is presented at a time', async () => {
    await act(async () => void askToConfirm(QUESTION));
    await fireEventAsync.press(within(screen.UNSAFE_getByType(Modal)).getByText('Cancel'));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Your note')).toBeOnTheScreen();
  });

  it('shows a toast inside its own modal', async () => {
    await act(async () => showToast({ message: 'Saved' }));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });
});
