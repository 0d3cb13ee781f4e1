import { useState, type MouseEvent } from 'react';

import type { PinMapProps } from '@/adapters/types';
import { useThemeColors } from '@/hooks/useThemeColors';

const SPAN_DEGREES = 0.02;
const MAP_COLORS = { land: '#EDE8E0', water: '#BFDEEB', road: '#FFFFFF' };

/** A fixed drawing of a waterfront on which a click moves the pin. Fills its parent. */
export function DrawnMap({ center, pin, onPinChange, accessibilityLabel }: PinMapProps) {
  const colors = useThemeColors();
  const [origin] = useState(pin ?? center);

  function movePin(event: MouseEvent<HTMLDivElement>): void {
    const bounds = event.currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: origin.lat - ((event.clientY - bounds.top) / bounds.height - 0.5) * SPAN_DEGREES,
      lng: origin.lng + ((event.clientX - bounds.left) / bounds.width - 0.5) * SPAN_DEGREES,
    });
  }

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      onClick={movePin}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
    >
      <svg width="100%" height="100%" viewBox="0 0 358 170" preserveAspectRatio="xMidYMid slice">
        <rect width="358" height="170" fill={MAP_COLORS.land} />
        <path
          d="M120 58 358 32M135 125l223 8M176 0l-14 170M236 0l18 170M308 0l6 170"
          stroke={MAP_COLORS.road}
          strokeWidth="7"
        />
        <path d="M0 0h122c-18 40 14 62 2 92s-30 28-14 78H0z" fill={MAP_COLORS.water} />
      </svg>
      {pin && (
        <svg
          width="28"
          height="38"
          viewBox="0 0 28 38"
          style={{
            position: 'absolute',
            left: `${50 + ((pin.lng - origin.lng) / SPAN_DEGREES) * 100}%`,
            top: `${50 - ((pin.lat - origin.lat) / SPAN_DEGREES) * 100}%`,
            transform: 'translate(-50%, -100%)',
          }}
        >
          <path d="M14 38C5 25 1 20 1 13a13 13 0 0 1 26 0c0 7-4 12-13 25z" fill={colors.primary} />
          <circle cx="14" cy="13" r="5" fill={MAP_COLORS.road} />
        </svg>
      )}
    </div>
  );
}
