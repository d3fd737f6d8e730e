import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { colors } from '../../../constants/theme.js';

const SIZE = 52;

// Drawn for a maneuver to the right, or for driving on the right. `other` is the road not taken.
const TURN = { path: 'M13 42V27a10 10 0 0 1 10-10h15M30 8l9 9-9 9' };
const SLIGHT = { path: 'M16 42V31q0-5 4-9L34 9M22 8h13v13' };
const SHARP = { path: 'M12 42V13q0-9 7-2l19 21M39 20v13H26' };
const FORK = { path: 'M21 42V32q0-5 3-9L36 9M25 8h12v12', other: 'M21 32q0-5-3-9L8 11' };
const EXIT = { path: 'M14 42v-5q0-5 4-9l18-16M25 11h12v12', other: 'M14 37V7' };
const ROUNDABOUT = { path: 'M8.5 20A17 17 0 1 0 24 10h-5M24 3.5l-6.5 6.5 5.5 5.5' };
const SHAPES = {
  left: TURN,
  right: TURN,
  slightLeft: SLIGHT,
  slightRight: SLIGHT,
  sharpLeft: SHARP,
  sharpRight: SHARP,
  keepLeft: FORK,
  keepRight: FORK,
  mergeLeft: SLIGHT,
  mergeRight: SLIGHT,
  exitLeft: EXIT,
  exitRight: EXIT,
  straight: { path: 'M24 42V8M14 17l10-10 10 10' },
  uTurn: { path: 'M37 42V18a10 10 0 0 0-20 0v17M8 27l9 9 9-9' },
  roundabout: ROUNDABOUT,
  enterRoundabout: ROUNDABOUT,
  leaveRoundabout: EXIT,
};

function isMirrored({ maneuver, drivingSide }) {
  const [side = drivingSide] = maneuver.toLowerCase().match(/left|right/) ?? [];
  return side === 'left';
}

function Arrow({ turn }) {
  const { path, other } = SHAPES[turn.maneuver];
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
      <G
        fill="none"
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored(turn) ? 'translate(48 0) scale(-1 1)' : 'scale(1)'}
      >
        {other && <Path d={other} stroke={colors.mapAvenue} />}
        <Path d={path} stroke={colors.amber} />
      </G>
    </Svg>
  );
}

/** The sign of a turn. A roundabout's has the number of its exit inside. */
export function TurnArrow({ turn, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.box}>
      {turn.maneuver === 'arrive' ? <Icon name="flag" size={40} /> : <Arrow turn={turn} />}
      {turn.maneuver === 'roundabout' && (
        <Text variant="strong" allowFontScaling={false} style={styles.exit}>
          {turn.exit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  exit: { position: 'absolute', top: 20 },
});
