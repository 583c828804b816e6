import {
  useImperativeHandle,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { ScrollView, TextInput, View } from 'react-native';

// The package's own mock renders a modal's content while it is closed, and never calls onDismiss.

interface ModalProps extends PropsWithChildren {
  ref?: Ref<{ present(): void; dismiss(): void }>;
  footerComponent?: ComponentType;
  onDismiss?: () => void;
}

export function BottomSheetModal({
  ref,
  footerComponent: Footer,
  onDismiss,
  children,
}: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  if (!isPresented) return null;
  return (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  );
}

function Passthrough({ children }: PropsWithChildren) {
  return children;
}

export const BottomSheetModalProvider = Passthrough;
export const BottomSheetFooter = Passthrough;
export const BottomSheetBackdrop = Passthrough;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetView = View;
