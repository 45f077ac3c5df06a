import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { BrandHero } from './BrandHero';

interface HeroScreenProps {
  children: ReactNode;
}

/** A `Screen` with `children` on a rounded panel below the brand hero. */
export function HeroScreen({ children }: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const panelOffset = useRef(0);
  const insets = useScreenInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  // Scrolling the hero away leaves room for a form's fields and button above the keyboard. There is
  // no room to scroll until the keyboard has shrunk the scroll view, so this waits for its layout.
  function revealPanel(): void {
    if (isKeyboardVisible) scrollRef.current?.scrollTo({ y: panelOffset.current - insets.top });
  }

  return (
    <Screen background="surface" hasDarkTop>
      <ScrollContent
        ref={scrollRef}
        padding="none"
        bounces={false}
        onLayout={revealPanel}
        contentContainerStyle={styles.content}
      >
        <BrandHero />
        <Column
          gap="lg"
          style={styles.panel}
          onLayout={(event) => {
            panelOffset.current = event.nativeEvent.layout.y;
          }}
        >
          {children}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0 },
  panel: {
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
