import type { ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from './types';

export function NativePager({
  children,
  initialIndex = 0,
  onIndexChange,
  style,
}: PagerProps): ReactElement {
  return (
    <PagerView
      initialPage={initialIndex}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
      style={style}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
