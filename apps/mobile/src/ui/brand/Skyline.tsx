import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SKYLINE_COLORS } from '@/theme';

const WIDTH = 390;
const HEIGHT = 220;

type Building = [left: number, width: number, height: number];

// prettier-ignore
const FAR_BUILDINGS: Building[] = [
  [8, 22, 52], [56, 18, 62], [98, 24, 58], [146, 16, 74], [176, 22, 86], [214, 18, 96],
  [246, 26, 108], [286, 24, 132], [326, 22, 122], [352, 14, 136], [369, 21, 154], [379, 2, 172],
];

// prettier-ignore
const NEAR_BUILDINGS: Building[] = [
  [0, 26, 56], [28, 30, 38], [60, 24, 48], [86, 32, 34], [120, 26, 52], [148, 22, 44],
  [172, 22, 70], [196, 30, 62], [228, 22, 80], [252, 20, 76], [274, 22, 102], [298, 24, 114],
  [324, 20, 100], [346, 22, 110], [370, 20, 92],
];

// Unlit blocks that keep the sunset from showing between the near buildings.
const BASE_BLOCKS: Building[] = [
  [0, WIDTH, 30],
  [172, 218, 56],
];

function buildOutlinePath([left, width, height]: Building): string {
  return `M${left} ${HEIGHT}v${-height}h${width}v${height}z`;
}

/** Lights about a third of the windows, in a fixed irregular pattern. */
function buildWindowsPath([left, width, height]: Building): string {
  let path = '';
  for (let x = left + 4; x < left + width - 4; x += 6) {
    for (let y = HEIGHT - height + 7; y < HEIGHT - 4; y += 9) {
      if ((x * x + y * 7 + x * y) % 11 < 3) path += `M${x} ${y}h2.4v4h-2.4z`;
    }
  }
  return path;
}

const FAR_PATH = FAR_BUILDINGS.map(buildOutlinePath).join('');
const NEAR_PATH = [...BASE_BLOCKS, ...NEAR_BUILDINGS].map(buildOutlinePath).join('');
const WINDOWS_PATH = NEAR_BUILDINGS.map(buildWindowsPath).join('');

/** The dusk backdrop of a hero. Fills its parent. */
export function Skyline(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[SKYLINE_COLORS.skyTop, SKYLINE_COLORS.skyBottom]}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute bottom-0 w-full" style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <RadialGradient
              id={gradientId}
              cx={312}
              cy={160}
              r={155}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={SKYLINE_COLORS.sunset} stopOpacity={1} />
              <Stop offset={0.45} stopColor={SKYLINE_COLORS.sunset} stopOpacity={0.45} />
              <Stop offset={1} stopColor={SKYLINE_COLORS.sunset} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
          <Path d={FAR_PATH} fill={SKYLINE_COLORS.farBuilding} opacity={0.85} />
          <Path d={NEAR_PATH} fill={SKYLINE_COLORS.nearBuilding} />
          <Path d={WINDOWS_PATH} fill={SKYLINE_COLORS.litWindow} opacity={0.85} />
        </Svg>
      </View>
    </View>
  );
}
