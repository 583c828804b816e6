import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/adapters/datePicker';
import { DatePicker } from '@/adapters/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2028, 2, 1, 9, 0);
const CHOSEN_DATE = new Date(2028, 4, 6, 18, 30);
const CHANGE_EVENT = {} as DateTimePickerChangeEvent;

const onConfirm = jest.fn();
const onCancel = jest.fn();

function buildPicker(mode: DatePickerProps['mode']) {
  return (
    <DatePicker title="Starts" initialValue={INITIAL_DATE} {...{ mode, onConfirm, onCancel }} />
  );
}

function defineIosTests() {
  function scrollToChosenDate() {
    const spinner = screen.UNSAFE_getByProps({ display: 'spinner' });
    fireEvent(spinner, 'valueChange', CHANGE_EVENT, CHOSEN_DATE);
  }

  beforeEach(() => render(buildPicker('date')));

  it('confirms the initial date when the spinner has not moved', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
  });

  it('confirms the chosen date on Done', () => {
    scrollToChosenDate();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  it('discards the chosen date on Cancel', () => {
    scrollToChosenDate();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
}

function defineAndroidTests() {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const getOpenDialog = () => openDialog.mock.lastCall?.[0];
  const chooseInDialog = (date: Date) => getOpenDialog()?.onValueChange?.(CHANGE_EVENT, date);

  it('opens one dialog however often it renders', () => {
    render(buildPicker('date'));

    screen.rerender(buildPicker('date'));

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('confirms the chosen date', () => {
    render(buildPicker('date'));

    chooseInDialog(CHOSEN_DATE);

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  it('opens the time dialog on the chosen date in datetime mode', () => {
    render(buildPicker('datetime'));

    chooseInDialog(CHOSEN_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE });
  });

  it('confirms only the result of the time dialog in datetime mode', () => {
    render(buildPicker('datetime'));

    chooseInDialog(INITIAL_DATE);
    chooseInDialog(CHOSEN_DATE);

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
  });

  it('cancels when the time dialog is dismissed', () => {
    render(buildPicker('datetime'));
    chooseInDialog(CHOSEN_DATE);

    getOpenDialog()?.onDismiss?.();

    expect(onCancel).toHaveBeenCalled();
  });
}

describe(`on ${Platform.OS}`, Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
