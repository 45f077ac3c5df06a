import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { useModalAccessibility } from './SheetHost';

const DRAG_THRESHOLDS: [number, number] = [-SPACING.xs, SPACING.xs];

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
}

interface ModalSheetProps extends SheetProps {
  title: string;
  /** Mounted only while open, and outside the navigator: pass route parameters as props. */
  children: ReactNode;
}

export function ModalSheet({ isOpen, ...sheetProps }: ModalSheetProps): ReactElement | null {
  // A link or notification can open another screen, which the sheet would otherwise cover.
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  title,
  onClose,
  children,
}: Omit<ModalSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const closeOnBackPress = useEffectEvent(onClose);
  const [isPresented, setIsPresented] = useState(false);
  useModalAccessibility(isPresented);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOnBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library's own closing on unmount is abandoned if the keyboard hides during it, which leaves
  // the content mounted off screen. `dismiss` cannot be interrupted.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    return () => sheet?.dismiss();
  }, []);

  function handleDismiss(): void {
    // After an unmount the ref is null, and `onClose` could close the sheet that opened next.
    if (sheetRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // Without it, the drag gesture takes the swipes of a horizontal list on Android.
      activeOffsetY={DRAG_THRESHOLDS}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => setIsPresented(index >= 0)}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          <Row justify="space-between">
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            <IconButton
              icon={X}
              color="textTertiary"
              label={t('close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  content: { paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  closeButton: { margin: -SPACING.sm },
}));
