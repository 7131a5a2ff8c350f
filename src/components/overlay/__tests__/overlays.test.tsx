import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { pressButton } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/support/renderComponent';
import { Button } from '../../Button';
import { Sheet } from '../Sheet';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

function SheetWithDialog({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const [isVisible, setIsVisible] = useState(false);
  const confirm = useConfirm();
  const askQuestion = () => void confirm({ title: 'Remove?', confirmLabel: 'Yes' }).then(onAnswer);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Options" onClose={() => setIsVisible(false)}>
        <Button label="Remove" onPress={askQuestion} />
      </Sheet>
    </>
  );
}

async function openDialogOverSheet() {
  const onAnswer = jest.fn();
  renderComponent(<SheetWithDialog onAnswer={onAnswer} />);
  await pressButton('Open');
  await pressButton('Remove');
  return onAnswer;
}

function ToastButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  const action = { label: 'Undo', onPress: onUndo };
  return <Button label="Delete" onPress={() => showToast({ message: 'Deleted', action })} />;
}

afterEach(() => jest.useRealTimers());

describe('a dialog over a sheet', () => {
  it('resolves with true when confirmed', async () => {
    const onAnswer = await openDialogOverSheet();
    await pressButton('Yes');
    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
  });

  it('hides the sheet and the screen from screen readers', async () => {
    await openDialogOverSheet();
    expect(screen.queryAllByRole('button', { name: /^(Open|Remove)$/ })).toEqual([]);
  });

  it("is the only layer that Android's back button closes", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onAnswer = await openDialogOverSheet();
    const newestListener = addListener.mock.lastCall?.[1];

    act(() => void newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
    expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it('runs its action and closes', async () => {
    const onUndo = jest.fn();
    renderComponent(<ToastButton onUndo={onUndo} />);
    await pressButton('Delete');
    await pressButton('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  it('closes after 5 seconds', () => {
    jest.useFakeTimers();
    renderComponent(<ToastButton onUndo={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    act(() => jest.advanceTimersByTime(4999));
    expect(screen.getByText('Deleted')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
