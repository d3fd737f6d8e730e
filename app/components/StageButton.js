import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme.js';
import { Button } from './Button.js';

/** A trip's primary action. */
export function StageButton(props) {
  return <Button isTapGuarded textVariant="heading" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.stageButton },
});
