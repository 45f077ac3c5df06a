import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const ConsumedEdgesContext = createContext({ top: false, bottom: false });

interface ConsumedInsetsProps {
  top?: boolean;
  bottom?: boolean;
  children: ReactNode;
}

/** Tells `children` that a header, banner or bar already covers an edge's safe-area inset. */
export function ConsumedInsets({
  top = false,
  bottom = false,
  children,
}: ConsumedInsetsProps): ReactElement {
  const parent = use(ConsumedEdgesContext);
  const edges = useMemo(
    () => ({ top: parent.top || top, bottom: parent.bottom || bottom }),
    [parent, top, bottom],
  );
  return <ConsumedEdgesContext value={edges}>{children}</ConsumedEdgesContext>;
}

/** Returns the safe-area insets that the calling component still has to keep clear. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  const consumed = use(ConsumedEdgesContext);
  return { top: consumed.top ? 0 : insets.top, bottom: consumed.bottom ? 0 : insets.bottom };
}
