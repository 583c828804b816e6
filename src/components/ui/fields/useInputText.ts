import { useContext, useState } from 'react';

import { IsInSheetContext } from '../overlays/SheetContext';

/**
 * Returns the text to display and the change handler for a controlled input.
 * Props cross a sheet's portal one render late, and an input whose `value` lags a keystroke
 * moves its cursor to the end. Inside a sheet, the typed text is therefore displayed at once.
 */
export function useInputText(
  value: string,
  onChangeText: (text: string) => void,
): [string, (text: string) => void] {
  const isInSheet = useContext(IsInSheetContext);
  const [edit, setEdit] = useState<{ text: string; previousValue: string } | null>(null);
  if (edit && edit.previousValue !== value) setEdit(null);

  function handleChangeText(text: string) {
    if (isInSheet) setEdit({ text, previousValue: value });
    onChangeText(text);
  }

  return [edit?.text ?? value, handleChangeText];
}
