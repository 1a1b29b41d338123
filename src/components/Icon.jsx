import { memo } from 'react';
import { useColors } from '../theme';

/** A decorative Lucide icon. `color` is a key of the palette; `tintColor` is a team's colour. */
export const Icon = memo(function LucideIcon({
  source: Source,
  color = 'text',
  tintColor,
  size = 20,
  strokeWidth = 2,
}) {
  const colors = useColors();
  return (
    <Source aria-hidden color={tintColor ?? colors[color]} size={size} strokeWidth={strokeWidth} />
  );
});
