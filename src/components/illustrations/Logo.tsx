import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logo } from '../../theme/artwork';

export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logo.gradient[0]} />
          <Stop offset="1" stopColor={logo.gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={logo.cornerRadius} fill={`url(#${gradientId})`} />
      <G transform={`translate(50 50) scale(${logo.markScale}) translate(-50 -50)`}>
        <Path d={logo.pinPath} fill={logo.foreground} fillRule="evenodd" />
        <Path
          d={logo.routePath}
          fill="none"
          stroke={logo.foreground}
          strokeWidth={logo.routeWidth}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
