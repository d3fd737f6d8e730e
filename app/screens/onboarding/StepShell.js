import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { BackButton } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { AuthShell } from '../auth/AuthShell.js';

function StepBanner({ stepIndex, stepCount, validRatio }) {
  return (
    <>
      <Row>
        <BackButton background="shade" />
        <Text variant="subheading" style={styles.flexible}>
          {t('onboarding.createAccount')}
        </Text>
        <Text variant="label" color="amber">
          {t('onboarding.steps.position', { stepNumber: stepIndex + 1, stepCount })}
        </Text>
      </Row>
      <Row gap={6}>
        {Array.from({ length: stepCount }, (_, index) => (
          <ProgressBar key={index} ratio={stepIndex + validRatio - index} style={styles.flexible} />
        ))}
      </Row>
    </>
  );
}

/** One registration step. `check` is from checkStep, and `footer` goes above the button. */
export function StepShell({ position, check, buttonProps, footer, ...shellProps }) {
  const { validRatio, requirement } = check;
  return (
    <AuthShell
      banner={<StepBanner {...position} validRatio={validRatio} />}
      footer={
        <>
          {footer}
          {requirement && (
            <Text variant="caption" color="muted" align="center">
              {requirement}
            </Text>
          )}
          <Button
            title={t('onboarding.steps.next')}
            isDisabled={Boolean(requirement)}
            {...buttonProps}
          />
        </>
      }
      {...shellProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
