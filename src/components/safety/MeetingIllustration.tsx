import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const WIDTH = 358;
const HEIGHT = 124;

/** A figure who stands at the origin. */
function Figure({ color, transform }: { color: string; transform: string }) {
  return (
    <G fill={color} transform={transform}>
      <Circle cy={-61} r={9} />
      <Path d="M-12-38a11 11 0 0 1 11-11h2a11 11 0 0 1 11 11v16h-3V0H2v-20h-4V0h-7v-22h-3z" />
    </G>
  );
}

/** Two people swap items in the sun, between a café and passers-by. Drawn for the gradient. */
export function MeetingIllustration() {
  const { glass, onPrimary: white, goldOnGradient: gold } = useThemeColors();
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={304} cy={28} r={24} fill={gold} opacity={0.16} />
        <Circle cx={304} cy={28} r={14} fill={gold} />
        <G fill={glass}>
          <Rect x={20} y={62} width={88} height={54} />
          <Path d="M24 42h80l10 20a10 8 0 0 1-20 0 10 8 0 0 1-20 0 10 8 0 0 1-20 0 10 8 0 0 1-20 0 10 8 0 0 1-20 0z" />
          <Path d="M40 42h16l-2 20a10 8 0 0 1-20 0zM72 42h16l6 20a10 8 0 0 1-20 0z" />
          <Rect x={29} y={79} width={40} height={22} rx={3} />
          <Path d="M78 116V82a3 3 0 0 1 3-3h15a3 3 0 0 1 3 3v34z" />
          <Circle cx={327} cy={80} r={17} />
          <Rect x={325} y={84} width={4} height={32} />
          <Rect y={116} width={WIDTH} height={8} />
        </G>
        <G opacity={0.26}>
          <Figure color={white} transform="translate(265 116) scale(0.62)" />
          <Figure color={white} transform="translate(286 116) scale(0.5)" />
        </G>
        <Figure color={white} transform="translate(142 116)" />
        <Figure color={gold} transform="translate(226 116)" />
        <Rect x={164} y={74} width={16} height={15} rx={3} fill={white} />
        <Circle cx={196} cy={81} r={8} fill={gold} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M148 75l9 14h10" stroke={white} strokeWidth={6} />
          <Path d="M220 75l-9 14h-12" stroke={gold} strokeWidth={6} />
          <Path d="M172 40h24l-7-7" stroke={white} strokeWidth={3.5} />
          <Path d="M196 48h-24l7 7" stroke={gold} strokeWidth={3.5} />
        </G>
      </Svg>
    </View>
  );
}
