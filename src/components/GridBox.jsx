import { Path } from 'react-native-svg';

/** One starting-grid box, the motif of Gridcall's mark, for use inside an `Svg`. */
export function GridBox({ x, y, width, ...pathProps }) {
  const height = width * 0.72;
  return (
    <Path
      d={`M${x} ${y + height}V${y}H${x + width}V${y + height}`}
      fill="none"
      strokeWidth={width * 0.14}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}
