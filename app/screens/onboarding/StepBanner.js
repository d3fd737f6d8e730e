import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { BackButton } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';

export function StepBanner({ stepIndex, stepCount }) {
  return (
    <>
      <Row>
        <BackButton background="shade" />
        <Text variant="subheading" style={styles.flexible}>
          Create account
        </Text>
        <Text variant="label" color="amber">{`Step ${stepIndex + 1} of ${stepCount}`}</Text>
      </Row>
      <Row gap={6}>
        {Array.from({ length: stepCount }, (_, index) => (
          <ProgressBar key={index} ratio={index <= stepIndex ? 1 : 0} style={styles.flexible} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
