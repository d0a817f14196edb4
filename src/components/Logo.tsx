import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { type ColorName, useColors } from '../theme';

const VIEW_BOX = '0 0 48 48';
const CENTER = 24;
const LOGO_SIDE = 30;

/** Two equal squares around the center of a 48-unit box, one turned 45 degrees. */
function StarShape({ side }: { side: number }): ReactElement {
  const square = { x: CENTER - side / 2, y: CENTER - side / 2, width: side, height: side };
  return (
    <>
      <Rect {...square} />
      <Rect {...square} transform={`rotate(45 ${CENTER} ${CENTER})`} />
    </>
  );
}

interface ShapeProps {
  size: number;
  color: ColorName;
}

export function Logo({ size, color }: ShapeProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <G fill="none" stroke={colors[color]} strokeWidth={2.2}>
        <StarShape side={LOGO_SIDE} />
      </G>
      <Circle cx={CENTER} cy={CENTER} r={5.5} fill={colors[color]} />
    </Svg>
  );
}

export function FilledStar({ size, color }: ShapeProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX} fill={colors[color]}>
      <StarShape side={33} />
    </Svg>
  );
}

export function StarPattern({ size, color }: ShapeProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <G fill="none" stroke={colors[color]} strokeWidth={0.25} opacity={0.16}>
        {[33, 23, 14].map(side => (
          <StarShape key={side} side={side} />
        ))}
      </G>
    </Svg>
  );
}
