import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/lib/theme';

interface BrandMarkProps {
  size: number;
  color: ColorName;
}

/** The key with a clock face, as in the app icon. */
export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-420 -240 660 730"
      fill="none"
      stroke={colors[color]}
      strokeWidth={68}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={186} />
      <Path d="M0-92V0L72 44" strokeWidth={48} />
      <Path d="M0 190V520H98M0 398H74" transform="rotate(45)" />
    </Svg>
  );
}
