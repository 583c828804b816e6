import { createContext } from 'react';

/** True for the descendants of a Sheet. */
export const IsInSheetContext = createContext(false);
