import Svg, { G, Path, Rect } from 'react-native-svg';
import { FLAG_MARK } from '../constants/mark.js';
import { colors } from '../constants/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function Logo({ size = 34 }) {
  return (
    <Row gap={10}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={11} fill={colors.amber} />
        <G transform={FLAG_MARK.transform}>
          <Path
            d={FLAG_MARK.outline}
            fill="none"
            stroke={colors.onAmber}
            strokeWidth={FLAG_MARK.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d={FLAG_MARK.chequers} fill={colors.onAmber} />
        </G>
      </Svg>
      <Text variant="title" style={{ fontSize: size * 0.8, lineHeight: size }}>
        Flagfall
      </Text>
    </Row>
  );
}
