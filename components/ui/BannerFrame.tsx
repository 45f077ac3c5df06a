import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/lib/adapters/context';
import { useColors } from '@/lib/theme';

import { Column } from './Flex';
import { ConsumedInsets, useScreenInsets } from './ScreenInsets';

/** The distance from the top of the window to the screens, which keyboard avoidance needs. */
export const BannerHeightContext = createContext(0);

interface BannerFrameProps {
  /** Rendered on the brand fill, below the status bar. */
  banner: ReactNode;
  children: ReactNode;
}

/** Keeps `banner` above every screen of the navigator in `children`. */
export function BannerFrame({ banner, children }: BannerFrameProps): ReactElement {
  const colors = useColors();
  const insets = useScreenInsets();
  const { StatusBar } = useAdapters();
  const [bannerHeight, setBannerHeight] = useState(0);
  const hasBanner = Boolean(banner);
  return (
    <Column fill>
      {hasBanner && (
        <View
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={{ paddingTop: insets.top, backgroundColor: colors.brandFill }}
        >
          {banner}
          <StatusBar style="light" />
        </View>
      )}
      <BannerHeightContext value={hasBanner ? bannerHeight : 0}>
        <ConsumedInsets top={hasBanner}>{children}</ConsumedInsets>
      </BannerHeightContext>
    </Column>
  );
}
