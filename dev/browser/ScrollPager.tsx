import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';

import type { PagerProps } from '@/lib/adapters/types';

export function ScrollPager({
  children,
  initialIndex = 0,
  onIndexChange,
  style,
}: PagerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const indexRef = useRef(initialIndex);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: indexRef.current * width, animated: false });
  }, [width]);

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / width);
    if (width === 0 || index === indexRef.current) return;
    indexRef.current = index;
    onIndexChange(index);
  }

  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        scrollEventThrottle={16}
        onScroll={(event) => handleScroll(event.nativeEvent)}
      >
        {children.map((page) => (
          <View key={page.key} style={{ width, height }}>
            {page}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
