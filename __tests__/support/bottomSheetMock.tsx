import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

/** The library's own mock renders its children whether or not the sheet is presented. */
export function BottomSheetModal({ ref, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
