import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/utils/useRequiredContext';

interface SheetStack {
  topSheetId: string | undefined;
  /** Returns the function that removes `sheetId`, so the call fits in a `useEffect`. */
  pushSheet(sheetId: string): () => void;
}

const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  return useRequiredContext(SheetStackContext, 'SheetProvider');
}

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <SheetStackContext value={{ topSheetId: sheetIds.at(-1), pushSheet }}>
      <BottomSheetModalProvider>
        {/* `aria-modal` on the sheet is not enough: only iOS has it, and it hides only siblings. */}
        <View collapsable={false} className="flex-1" aria-hidden={sheetIds.length > 0}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
