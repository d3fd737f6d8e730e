import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `options` is a list of {value, label}. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} gap={0} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={isSelected ? 'onAmber' : 'text'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'stretch', borderRadius: radii.pill, backgroundColor: colors.card },
  segment: {
    // A longer label gets a wider segment.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + 2,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.amber },
});
