import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { BackHandler, ScrollView, TextInput } from 'react-native';

import {
  Button,
  ConfirmProvider,
  DISCARD_CHANGES_PROMPT,
  Sheet,
  SheetProvider,
  Text,
  ThemeProvider,
  useConfirm,
} from '@/components/ui';
import { SheetScrollView } from '@/components/ui/overlays/SheetScrollView';
import { sizes } from '@/theme';
import { press } from '@tests/support/interactions';

function Providers({ children }: PropsWithChildren) {
  return (
    <ThemeProvider>
      <ConfirmProvider>
        <SheetProvider>{children}</SheetProvider>
      </ConfirmProvider>
    </ThemeProvider>
  );
}

const onClose = jest.fn();

function SheetScreen({ openTitles }: { openTitles: string[] }) {
  const confirm = useConfirm();
  return (
    <>
      <Text>Screen content</Text>
      {openTitles.map((title) => (
        <Sheet key={title} isOpen title={title} onClose={() => onClose(title)}>
          <Button label="Ask" onPress={() => confirm(DISCARD_CHANGES_PROMPT)} />
        </Sheet>
      ))}
    </>
  );
}

async function renderSheets(...openTitles: string[]) {
  render(<SheetScreen openTitles={openTitles} />, { wrapper: Providers });
  await screen.findByRole('heading', { name: openTitles.at(-1) });
}

describe('screen reader', () => {
  it('cannot reach the screen behind a sheet', async () => {
    await renderSheets('Filters');

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  it('reaches the screen again once the sheet has closed', async () => {
    await renderSheets('Filters');

    screen.rerender(<SheetScreen openTitles={[]} />);

    expect(await screen.findByText('Screen content')).toBeOnTheScreen();
  });

  it('cannot reach a sheet behind another sheet', async () => {
    await renderSheets('Filters', 'Save search');

    expect(screen.queryByText('Filters')).toBeNull();
  });

  it('cannot reach a sheet behind a dialog', async () => {
    await renderSheets('Filters');

    await press('Ask');

    await screen.findByText(DISCARD_CHANGES_PROMPT.title);
    expect(screen.queryByText('Filters')).toBeNull();
  });
});

it('asks only the top sheet to close on Android back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSheets('Filters', 'Save search');

  // BackHandler calls the newest listener first, and stops at one that returns true.
  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(onClose.mock.calls).toEqual([['Save search']]);
});

describe('SheetScrollView', () => {
  const VISIBLE_HEIGHT = 200;

  function getOffsetAfterKeyboardOpens(input: { top: number; height: number }) {
    const measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, input.top, 300, input.height);
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ measureLayout } as TextInput);
    render(<SheetScrollView isKeyboardVisible />);
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VISIBLE_HEIGHT } } });

    return scrollView.instance.scrollTo.mock.lastCall[0].y;
  }

  it('scrolls the focused input above the keyboard', () => {
    const offset = getOffsetAfterKeyboardOpens({ top: 400, height: 50 });

    expect(offset + VISIBLE_HEIGHT).toBe(450 + sizes.focusedFieldMargin);
  });

  it('shows the top of an input that is taller than the visible area', () => {
    expect(getOffsetAfterKeyboardOpens({ top: 400, height: 220 })).toBe(400);
  });
});
