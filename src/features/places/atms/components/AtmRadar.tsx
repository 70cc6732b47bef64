import { calculateBearing, type MarkedAtm } from '@safi/core/places';
import type { Coordinates } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

const SIZE = 124;
const PLOT_RADIUS = 52;
const RING_RATIOS = [1 / 3, 2 / 3, 1];
const NORTH_MARKER = 'M0 -62 L4 -55 L-4 -55 Z';
const MIN_RANGE_KM = 0.5;

/** Plots `atms`, nearest first, around `center` with north up. The list repeats it, so screen readers skip it. */
export function AtmRadar({ center, atms }: { center: Coordinates; atms: readonly MarkedAtm[] }): ReactNode {
  const color = useTheme().colors.onPrimary;
  const rangeKm = Math.max(MIN_RANGE_KM, ...atms.map(({ distanceKm }) => distanceKm));
  const [nearestPoint, ...otherPoints] = atms.map((atm) => {
    const bearing = calculateBearing(center, atm);
    // A square-root scale keeps the nearest ATMs apart.
    const radius = PLOT_RADIUS * Math.sqrt(atm.distanceKm / rangeKm);
    return { id: atm.id, x: radius * Math.sin(bearing), y: -radius * Math.cos(bearing) };
  });

  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {RING_RATIOS.map((ratio) => (
          <Circle
            key={ratio}
            r={PLOT_RADIUS * ratio}
            fill={color}
            fillOpacity={0.07}
            stroke={color}
            strokeOpacity={0.25}
          />
        ))}
        <Path d={NORTH_MARKER} fill={color} fillOpacity={0.7} />
        {otherPoints.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={3} fill={color} fillOpacity={0.65} />
        ))}
        {nearestPoint && (
          <>
            <Line x2={nearestPoint.x} y2={nearestPoint.y} stroke={color} strokeWidth={1.5} strokeDasharray="2 3" />
            <Circle
              cx={nearestPoint.x}
              cy={nearestPoint.y}
              r={5}
              fill={color}
              stroke={color}
              strokeWidth={8}
              strokeOpacity={0.3}
            />
          </>
        )}
        <Circle r={2.5} fill={color} />
      </Svg>
    </View>
  );
}
