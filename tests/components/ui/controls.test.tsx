import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, ChipGroup, SelectField, TextField } from '@/components/ui';
import { IsInSheetContext } from '@/components/ui/overlays/SheetContext';
import { press, selectOption } from '@tests/support/interactions';

describe('Button', () => {
  it('ignores a second press while the first is pending', () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    render(<Button label="Send" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('can be pressed again after a failure', async () => {
    render(<Button label="Send" onPress={() => Promise.reject(new Error('Request failed'))} />);

    await act(async () => fireEvent.press(screen.getByRole('button')));

    expect(screen.getByRole('button')).toBeEnabled();
  });
});

describe('TextField', () => {
  it('counts the characters of a multiline value', () => {
    render(<TextField label="Bio" value="Hi" onChangeText={jest.fn()} multiline maxLength={600} />);

    expect(screen.getByText('2 / 600')).toBeOnTheScreen();
  });

  it('displays typed text inside a sheet before the value prop follows', () => {
    render(
      <IsInSheetContext value>
        <TextField label="Note" value="" onChangeText={jest.fn()} />
      </IsInSheetContext>,
    );

    fireEvent.changeText(screen.getByLabelText('Note'), 'Q');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Q');
  });
});

describe('SelectField', () => {
  const options = Array.from({ length: 20 }, (_, value) => ({ value, label: `Lane ${value}` }));

  it('reports the chosen value once', async () => {
    const onChange = jest.fn();
    render(<SelectField label="Lane" options={options} value={null} onChange={onChange} />);

    await selectOption('Lane', 'Lane 0');

    expect(onChange.mock.calls).toEqual([[0]]);
  });

  it('exposes the selected option as a checked radio button', async () => {
    render(<SelectField label="Start" options={options} value={3} onChange={jest.fn()} />);

    await press('Start');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Lane 3');
  });

  it('narrows a long list to the search text', async () => {
    render(<SelectField label="Start" options={options} value={null} onChange={jest.fn()} />);
    await press('Start');

    fireEvent.changeText(screen.getByLabelText('Search'), 'lane 12');

    expect(screen.getAllByText(/^Lane/)).toHaveLength(1);
  });
});

it('replaces the oldest chip selection at maxCount', async () => {
  function SingleChoice() {
    const [values, setValues] = useState(['Tap']);
    const options = ['Tap', 'Jazz'].map((label) => ({ value: label, label }));
    return <ChipGroup label="Style" {...{ options, values }} onChange={setValues} maxCount={1} />;
  }
  render(<SingleChoice />);

  await press('Jazz');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Jazz');
});
