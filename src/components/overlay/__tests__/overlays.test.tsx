import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Dimensions } from 'react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../../test/renderApp';
import { renderComponent } from '../../../../test/support/renderComponent';
import { createTestDevice } from '../../../../test/support/testDevice';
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

function renderSheet(windowWidth: number) {
  Dimensions.set({ window: { width: windowWidth, height: 844, scale: 2, fontScale: 1 } });
  const onClose = jest.fn();
  renderComponent(
    <Sheet isVisible title="Options" onClose={onClose}>
      {null}
    </Sheet>,
  );
  return onClose;
}

function dragSheet(translationY: number, velocityY: number, finalState: State = State.END) {
  fireGestureHandler<PanGesture>(getByGestureTestId('dragToDismiss'), [
    { state: State.ACTIVE, translationY },
    { state: finalState, translationY, velocityY },
  ]);
  jest.runAllTimers();
}

afterEach(() => jest.useRealTimers());

describe('a drag on a sheet', () => {
  const PHONE_WIDTH = 390;
  const TABLET_WIDTH = 820;

  beforeEach(() => jest.useFakeTimers());

  it.each([
    ['a long drag', 120, 0],
    ['a short, fast drag', 40, 1000],
  ])('closes it after %s', (_description, distance, velocity) => {
    const onClose = renderSheet(PHONE_WIDTH);
    dragSheet(distance, velocity);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a short, slow drag', 119, 0],
    ['a long drag that ends upward', 200, -1000],
  ])('leaves it open after %s', (_description, distance, velocity) => {
    const onClose = renderSheet(PHONE_WIDTH);
    dragSheet(distance, velocity);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('leaves it open when the system cancels the gesture', () => {
    const onClose = renderSheet(PHONE_WIDTH);
    dragSheet(200, 0, State.CANCELLED);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('leaves the centred panel of a tablet open', () => {
    const onClose = renderSheet(TABLET_WIDTH);
    dragSheet(200, 0);
    expect(onClose).not.toHaveBeenCalled();
  });
});

it.each([
  ['a sheet', ['Open'], 'Options'],
  ['a dialog', ['Open', 'Remove'], 'Remove?'],
])("moves the screen reader's focus to the title of %s", (_description, buttonNames, title) => {
  jest.useFakeTimers();
  const device = createTestDevice();
  renderComponent(<SheetWithDialog onAnswer={jest.fn()} />, device);

  for (const name of buttonNames) fireEvent.press(screen.getByRole('button', { name }));
  jest.runAllTimers();

  const heading = screen.getByRole('heading', { name: title });
  expect(device.screenReader.focusedView).toBe(heading.parent?.instance);
});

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

  it('announces its message and its action', async () => {
    const device = createTestDevice();
    renderComponent(<ToastButton onUndo={jest.fn()} />, device);
    await pressButton('Delete');
    expect(device.screenReader.announcements).toEqual(['Deleted, Undo']);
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
