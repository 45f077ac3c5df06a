import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useSchemeName } from '@/lib/theme';

const MAP_COLORS = {
  light: {
    land: '#ededf2',
    street: '#f9f9fb',
    avenue: '#ffffff',
    park: '#d5ebd7',
    water: '#cddff6',
  },
  dark: {
    land: '#1d212a',
    street: '#262b36',
    avenue: '#343a48',
    park: '#1b3327',
    water: '#172b47',
  },
};

const STREET_GRID = Array.from(
  { length: 20 },
  (_, index) => `M${index * 34 - 120} -120V520M-120 ${index * 27 - 80}H520`,
).join('');

/** An invented neighborhood, because the preview loads no map tiles. */
export function MapBackdrop(): ReactElement {
  const { land, street, avenue, park, water } = MAP_COLORS[useSchemeName()];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 300"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={400} height={300} fill={land} />
      <G transform="rotate(-8 200 150)">
        <Path d={STREET_GRID} stroke={street} strokeWidth={2} />
        <Rect x={291} y={58} width={96} height={48} rx={9} fill={park} />
        <Rect x={19} y={112} width={62} height={48} rx={9} fill={park} />
      </G>
      <Path
        d="M-20 252C50 212 120 226 190 246S330 262 420 204"
        stroke={water}
        strokeWidth={30}
        fill="none"
      />
      <Path
        d="M-10 110L410 52M-10 192C120 180 260 168 410 128M74 -10L118 310M250 -10C236 90 262 200 286 310M130 -10C190 90 300 160 410 178"
        stroke={avenue}
        strokeWidth={5.5}
        fill="none"
      />
    </Svg>
  );
}
