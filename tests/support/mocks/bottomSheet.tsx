import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

// The package's own mock renders a modal's content while it is closed, and outside any portal.

interface ModalProps extends PropsWithChildren {
  ref?: Ref<{ present(): void }>;
}

export function BottomSheetModal({ ref, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));

  return isPresented && <Portal>{children}</Portal>;
}

export const BottomSheetModalProvider = Portal.Host;
export const BottomSheetView = View;
