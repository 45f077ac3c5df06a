import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, FONT_FAMILIES, RADII, SPACING } from '@/constants/theme';
import { useAdapters } from '@/lib/adapters/context';
import { createThemedStyles, useColors, useSchemeName } from '@/lib/theme';

import { IsInSheetContext } from './ModalSheet';

export interface InputBoxProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Rewrites each edit before it is displayed and passed to `onChangeText`. */
  formatText?: (text: string) => string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The bordered text input inside `TextField` and `SearchField`. */
export function InputBox({
  value,
  onChangeText,
  formatText,
  isInvalid = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const schemeName = useSchemeName();
  const { SheetTextInput } = useAdapters();
  const isInSheet = use(IsInSheetContext);
  const Input = isInSheet ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  // A sheet renders through a portal, which delivers `value` later than the keystroke. Displaying
  // the edits that `value` has not reached yet keeps fast typing from losing characters.
  const [pendingEdits, setPendingEdits] = useState<string[]>([]);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    const editIndex = pendingEdits.indexOf(value);
    setPendingEdits(editIndex === -1 ? [] : pendingEdits.slice(editIndex + 1));
    setPreviousValue(value);
  }

  function handleChangeText(typedText: string): void {
    const text = formatText ? formatText(typedText) : typedText;
    if (isInSheet) setPendingEdits((edits) => [...edits, text]);
    onChangeText(text);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, boxStyle]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.brand}
        keyboardAppearance={schemeName}
        maxFontSizeMultiplier={2}
        {...inputProps}
        value={pendingEdits.at(-1) ?? value}
        onChangeText={handleChangeText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, maxHeight: 180, paddingTop: SPACING.md, textAlignVertical: 'top' },
}));
