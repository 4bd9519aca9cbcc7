import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { VehicleModel } from '../services/api/types';
import { carColors } from '../theme/artwork';
import { CAR_SHAPES } from './illustrations/carShapes';

const WIDTH = 240;
const HEIGHT = 100;
const GROUND_Y = 90;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1009;
const ARCH_GAP = 3;
const RIM_RADIUS_RATIO = 0.7;
/** Five dark openings in a rim of radius 10. */
const RIM_OPENINGS =
  'M0-3.4-2.8-8.4 2.4-8.6ZM3.2-1 7.1-5.3 8.9-.4ZM2 2.8 7.2 5.1 3.1 8.4ZM-2 2.8-2.7 8.4-7 5.5ZM-3.2-1-8.9.1-7.4-4.9Z';

type DrawnModel = Pick<VehicleModel, 'make' | 'model' | 'bodyType'>;

interface CarDrawingProps {
  /** Without a model or its body type, the shape is neutral. */
  model: DrawnModel | null | undefined;
  width: number;
}

/** Variants that share a make and the first word of their name have the same paint. */
function selectPaint({ make, model }: DrawnModel): readonly [string, string] {
  const familyName = make + model.split(' ')[0];
  const nameHash = [...familyName].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return carColors.paints[nameHash % carColors.paints.length] ?? carColors.paints[0];
}

function Wheel({ x, radius, sillY }: { x: number; radius: number; sillY: number }): ReactElement {
  const y = GROUND_Y - radius;
  const archRadius = radius + ARCH_GAP;
  return (
    <>
      <Path
        d={`M${x - archRadius} ${sillY}V${y}a${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0V${sillY}Z`}
        fill={carColors.trim}
      />
      <Circle cx={x} cy={y} r={radius} fill={carColors.tyre} />
      <G transform={`translate(${x} ${y}) scale(${(radius * RIM_RADIUS_RATIO) / 10})`}>
        <Circle r={10} fill={carColors.rim} />
        <Path
          d={RIM_OPENINGS}
          fill={carColors.trim}
          stroke={carColors.trim}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
        <Circle r={1.3} fill={carColors.trim} />
      </G>
    </>
  );
}

/** A decorative side view of a body type, 2.4 times as wide as it is high. */
export const CarDrawing = memo(function CarDrawing({
  model,
  width,
}: CarDrawingProps): ReactElement {
  const id = useId();
  const shape = CAR_SHAPES[model?.bodyType ?? 'neutral'];
  const paint = model ? selectPaint(model) : carColors.paints[0];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={`${id}paint`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.3" stopColor={paint[0]} />
          <Stop offset="1" stopColor={paint[1]} />
        </LinearGradient>
        <LinearGradient id={`${id}glass`} x1="0" y1="0" x2="0.4" y2="1">
          <Stop offset="0" stopColor={carColors.glass[0]} />
          <Stop offset="1" stopColor={carColors.glass[1]} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={120} cy={GROUND_Y} rx={112} ry={5} fill={carColors.shadow} opacity={0.08} />
      <Ellipse cx={120} cy={GROUND_Y} rx={90} ry={2.5} fill={carColors.shadow} opacity={0.16} />
      <Path d={shape.body} fill={`url(#${id}paint)`} stroke={paint[1]} strokeWidth={0.7} />
      <Path d={shape.shoulder} fill={carColors.reflection} opacity={0.4} />
      <Path d={shape.crease} fill={carColors.shadow} opacity={0.14} />
      <Path d={shape.glass} fill={`url(#${id}glass)`} />
      <G fill="none" stroke={carColors.trim} strokeLinecap="round">
        <Path d={shape.pillars} strokeWidth={3} strokeLinecap="butt" />
        <Path d={shape.seams} strokeWidth={0.7} opacity={0.35} />
        <Path d={shape.handles} strokeWidth={1.8} opacity={0.55} />
      </G>
      <Path d={shape.trim} fill={carColors.trim} />
      <Path d={shape.mirror} fill={paint[1]} />
      <Path
        d={shape.headlight}
        fill={carColors.headlight}
        stroke={carColors.trim}
        strokeWidth={0.8}
      />
      <Path
        d={shape.taillight}
        fill={carColors.taillight}
        stroke={carColors.trim}
        strokeWidth={0.5}
      />
      {shape.wheelXs.map((x) => (
        <Wheel key={x} x={x} radius={shape.wheelRadius} sillY={shape.sillY} />
      ))}
    </Svg>
  );
});
