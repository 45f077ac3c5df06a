import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

const DEBOUNCE_MS = 300;

interface SearchFieldProps extends Omit<InputBoxProps, 'value' | 'onChangeText'> {
  /** Accessible name. */
  label: string;
  /** The current search. Setting it from outside replaces the typed text. */
  query: string;
  /** Receives the trimmed text once typing pauses, and at once on submit or clear. */
  onSearch: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onSearch,
  boxStyle,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const [submittedQuery, setSubmittedQuery] = useState<string>();
  const typedQuery = text.trim();
  if (query !== previousQuery) {
    setPreviousQuery(query);
    setSubmittedQuery(undefined);
    if (query !== submittedQuery) setText(query);
  }

  function submitQuery(nextQuery: string): void {
    setSubmittedQuery(nextQuery);
    onSearch(nextQuery);
  }

  function clearText(): void {
    setText('');
    submitQuery('');
  }

  const submitAfterPause = useEffectEvent(submitQuery);
  useEffect(() => {
    if (typedQuery === query) return;
    const timer = setTimeout(() => submitAfterPause(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery, query]);

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...inputProps}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => submitQuery(typedQuery)}
      leading={<AppIcon icon={Search} color="textTertiary" />}
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            color="textTertiary"
            label={t('clearSearch')}
            onPress={clearText}
          />
        )
      }
      boxStyle={[styles.box, boxStyle]}
    />
  );
}

const styles = StyleSheet.create({
  // Includes the border, so that the height is the same with and without the clear button.
  box: { minHeight: MIN_TOUCH_TARGET + 2 },
});
