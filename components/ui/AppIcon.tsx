import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/lib/theme';

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the text or control around it has the accessible name. */
export function AppIcon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
}: AppIconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
