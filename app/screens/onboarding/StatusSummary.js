import { t } from '@flagfall/rules/i18n/translate.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { useDriver, useSessionState } from '../../context/SessionContext.js';
import { getLatestDocuments } from '../../format/documents.js';
import { describeDriverStatus } from '../../format/drivers.js';

const STATUS_TEXTS = {
  pending_review: {
    getTitle: () => t('onboarding.status.inReview.title'),
    getMessage: () => t('onboarding.status.inReview.message'),
  },
  rejected: {
    getTitle: () => t('onboarding.status.rejected.title'),
    getMessage: () => t('onboarding.status.rejected.message'),
  },
  suspended: {
    getTitle: () => t('onboarding.status.suspended.title'),
    getMessage: () => t('onboarding.status.suspended.message'),
  },
};
const REJECTION_TITLES = [
  null,
  () => t('onboarding.status.oneRejected'),
  () => t('onboarding.status.twoRejected'),
  () => t('onboarding.status.allRejected'),
];

export function StatusSummary() {
  const { status, statusReason } = useDriver();
  const documents = getLatestDocuments(useSessionState((state) => state.documents));
  const countDocuments = (state) => documents.filter((document) => document.state === state).length;
  const isInReview = status === 'pending_review';
  const { getTitle, getMessage } = STATUS_TEXTS[status];
  return (
    <Card background="navy" gap={10}>
      <Row>
        <Badge {...describeDriverStatus(status)} />
      </Row>
      <Text role="heading" variant="title">
        {(isInReview && REJECTION_TITLES[countDocuments('rejected')]?.()) || getTitle()}
      </Text>
      {statusReason && <Text>{statusReason}</Text>}
      <Text color="muted">{getMessage()}</Text>
      {isInReview && (
        <>
          <ProgressBar ratio={countDocuments('approved') / documents.length} />
          <Text variant="label" color="amber">
            {t('onboarding.status.progress', {
              approvedCount: countDocuments('approved'),
              totalCount: documents.length,
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
