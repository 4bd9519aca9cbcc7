import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const WIDTH = 180;
const HEIGHT = 144;
const COMPACT_SCALE = 0.7;

/** `solid` is filled and outlined, `line` is outlined, and `accent` is the emerald detail. */
const DRAWINGS = {
  car: {
    solid:
      'M38 92V80q0-7 8-9l10-2 11-15q3-4 9-4h26q6 0 10 4l14 15 10 3q7 2 7 9v11q0 4-4 4H42q-4 0-4-4Z' +
      'M54 96a10 10 0 1 1 20 0 10 10 0 1 1-20 0ZM107 96a10 10 0 1 1 20 0 10 10 0 1 1-20 0Z',
    line: 'M68 69h46M90 57v12M54 96a10 10 0 0 1 20 0M107 96a10 10 0 0 1 20 0',
    accent: 'M93 20l-8 12h10l-8 12M133 80h6',
  },
  search: {
    solid: 'M54 64a29 29 0 1 1 58 0 29 29 0 1 1-58 0Z',
    line: 'M70 58h26M70 70h16',
    accent: 'M105 86l19 19',
  },
  route: {
    solid: 'M44 48l30-10 32 10 30-10v62l-30 10-32-10-30 10Z',
    line: 'M74 38v14M74 90v10M106 48v6M106 92v18',
    accent: 'M58 90c4-22 20-18 30-14s22 4 28-8M114 60a5 5 0 1 1 10 0 5 5 0 1 1-10 0Z',
  },
  station: {
    solid: 'M62 108V44q0-9 9-9h28q9 0 9 9v64Z',
    line: 'M54 108h62M72 46h26v14H72ZM108 76h5q5 0 5 5v10a6 6 0 0 0 12 0V62M124 54h12v3a6 6 0 0 1-12 0ZM127 54v-6M133 54v-6',
    accent: 'M88 71l-9 14h12l-9 14',
  },
  log: {
    solid: 'M60 40q0-6 6-6h48q6 0 6 6v70l-10-6-10 6-10-6-10 6-10-6-10 6Z',
    line: 'M72 49h36M72 59h20',
    accent: 'M76 91v-8M90 91V77M104 91V69',
  },
  battery: {
    solid: 'M46 58q0-9 9-9h62q9 0 9 9v28q0 9-9 9H55q-9 0-9-9Z',
    line: 'M134 64v16',
    accent: 'M58 73h14l7-13 11 25 7-12h17',
  },
  reminder: {
    solid: 'M55 50q0-9 9-9h52q9 0 9 9v48q0 9-9 9H64q-9 0-9-9Z',
    line: 'M55 60h70M73 34v13M107 34v13',
    accent: 'M78 83l9 9 16-17',
  },
  account: {
    solid: 'M48 52q0-9 9-9h66q9 0 9 9v42q0 9-9 9H57q-9 0-9-9Z',
    line: 'M100 65h20M100 77h13',
    accent: 'M68 65a7 7 0 1 1 14 0 7 7 0 1 1-14 0ZM61 90c2-13 26-13 28 0',
  },
  location: {
    solid: 'M90 32c-16 0-28 12-28 27 0 18 17 32 28 41 11-9 28-23 28-41 0-15-12-27-28-27Z',
    line: 'M66 100c-22 8 2 13 24 13s46-5 24-13',
    accent: 'M80 59a10 10 0 1 1 20 0 10 10 0 1 1-20 0Z',
  },
  offline: {
    solid: 'M64 98a19 19 0 0 1-2-38 28 28 0 0 1 54-4 21 21 0 0 1 1 42Z',
    line: 'M72 110h4M88 110h4M104 110h4',
    accent: 'M81 64l18 18M99 64 81 82',
  },
  error: {
    solid: 'M82 40q8-12 16 0l33 55q6 11-7 11H56q-13 0-7-11Z',
    line: 'M122 44l6-6M130 56h8',
    accent: 'M90 60v20M90 92v1',
  },
  complete: {
    solid: 'M56 72a34 34 0 1 1 68 0 34 34 0 1 1-68 0Z',
    line: 'M124 42l6-6M50 100l-6 6',
    accent: 'M75 73l11 11 20-22',
  },
} as const;

export type DrawingName = keyof typeof DRAWINGS;

interface StateDrawingProps {
  name: DrawingName;
  isCompact?: boolean;
}

export function StateDrawing({ name, isCompact }: StateDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { solid, line, accent } = DRAWINGS[name];
  const scale = isCompact ? COMPACT_SCALE : 1;
  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Circle cx={90} cy={72} r={64} fill={colors.accentTint} />
      <G fill={colors.accentGraphic} opacity={0.35}>
        <Circle cx={22} cy={40} r={4} />
        <Circle cx={160} cy={104} r={5} />
        <Circle cx={154} cy={26} r={2.5} />
      </G>
      <G
        fill="none"
        stroke={colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={solid} fill={colors.card} />
        <Path d={line} />
        <Path d={accent} stroke={colors.accentGraphic} strokeWidth={5} />
      </G>
    </Svg>
  );
}
