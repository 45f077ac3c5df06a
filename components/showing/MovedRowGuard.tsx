import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface MovedRowGuardProps {
  /** The row's index in its list. */
  index: number;
  children: ReactNode;
}

/**
 * Ignores taps just after its row has moved. The next request slides under the finger when one is
 * approved, so a double tap would otherwise approve both.
 */
export function MovedRowGuard({ index, children }: MovedRowGuardProps): ReactElement {
  const [settledIndex, setSettledIndex] = useState(index);

  useEffect(() => {
    if (index === settledIndex) return;
    const timer = setTimeout(() => setSettledIndex(index), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [index, settledIndex]);

  return (
    <View style={{ pointerEvents: index === settledIndex ? 'auto' : 'none' }}>{children}</View>
  );
}
