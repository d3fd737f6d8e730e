import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Fade } from '../../components/Fade.js';
import { colors } from '../../constants/theme.js';

function buildGridPath([left, top, right, bottom], columnWidth, rowHeight) {
  let path = '';
  for (let x = left; x <= right; x += columnWidth) path += `M${x} ${top}V${bottom}`;
  for (let y = top; y <= bottom; y += rowHeight) path += `M${left} ${y}H${right}`;
  return path;
}

const DISTRICTS = [
  { angle: -6, area: 'M-60-40H460V600H-60z', streets: buildGridPath([-60, -40, 460, 600], 13, 15) },
  {
    angle: 24,
    area: 'M205-160H520V150H205z',
    streets: buildGridPath([205, -160, 520, 150], 15, 12),
  },
  { angle: -32, area: 'M30 360H330V760H30z', streets: buildGridPath([30, 360, 330, 760], 12, 16) },
  { angle: 38, area: 'M-40-60H170V190H-40z', streets: buildGridPath([-40, -60, 170, 190], 14, 18) },
];
const AVENUES =
  'M-10 262 130 246l70-26 200 14M252-10l20 290 12 250M-10 205 50 160 72 96 58-10M72 96l128 124M262 160l52-44 90-22M272 280l130 44M130 246 158 90 150-10';
const COAST =
  'M-10 336c50-2 72 6 104 16 30 10 60 18 92 12 34-6 50 10 40 44-8 28-22 52 4 64 30 14 52 20 72 46 14-20 34-40 46-70 10-24 30-34 52-30';
const PARKS =
  'M222 322l34-4 8 34-6 58-24 4 2-44-18-16zM318 118l44-12 20 34-24 34-38-14zM120 226h14v12h-14z';
const ROUTE = 'M70 256l40 2 46 10 26 8 2 14 26-2 40 16 12 20 46 32 24 32';

/** An imaginary coastal city with a ride across it. */
export function CityIllustration() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 20 390 540" preserveAspectRatio="xMidYMid slice">
        {DISTRICTS.map(({ angle, area, streets }) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d={area} fill={colors.map} />
            <Path d={streets} stroke={colors.mapStreet} strokeWidth={0.9} />
          </G>
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={PARKS} fill={colors.mapPark} />
          <Path d={AVENUES} stroke={colors.mapAvenue} strokeWidth={2.6} />
          <Path
            d={`${COAST}V580H-10z`}
            fill={colors.map}
            stroke={colors.mapAvenue}
            strokeWidth={3.2}
          />
          <Path d={ROUTE} stroke={colors.amberHalo} strokeWidth={16} />
          <Path d={ROUTE} stroke={colors.amber} strokeWidth={5} />
        </G>
        <G transform="translate(156 268)">
          <Circle r={28} fill={colors.amber} opacity={0.25} />
          <Circle r={18} fill={colors.amber} stroke={colors.page} strokeWidth={3} />
          <Path d="M10 3-10 5-4-1-6-9z" fill={colors.onAmber} />
        </G>
        <G transform="translate(332 388)">
          <Circle r={16} fill={colors.text} />
          <Path d="M0 9C-9-2-6-8 0-8S9-2 0 9z" fill={colors.page} />
          <Circle cy={-2.5} r={2} fill={colors.text} />
        </G>
      </Svg>
      <Fade edge="top" height="30%" />
      <Fade edge="bottom" height="24%" />
    </View>
  );
}
