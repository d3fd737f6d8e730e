import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme.js';
import { Button } from './Button.js';

const ARMING_DELAY_MS = 700;

/** A trip's primary action. It ignores the second half of a double tap on the previous one. */
export function StageButton({ title, isDisabled, isLoading, ...props }) {
  const [armedTitle, setArmedTitle] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setArmedTitle(title), ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <Button
      title={title}
      textVariant="heading"
      isDisabled={isDisabled}
      isLoading={isLoading}
      disabled={armedTitle !== title || isDisabled || isLoading}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.stageButton },
});
