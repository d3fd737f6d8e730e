import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { useDriver, useSessionState } from '../../context/SessionContext.js';
import { getLatestDocuments } from '../../format/documents.js';
import { DRIVER_STATUS_BADGES } from '../../format/drivers.js';

const STATUS_TEXTS = {
  pending_review: {
    title: 'We’re reviewing your documents',
    message: 'We’ll tell you as soon as you can drive.',
  },
  rejected: {
    title: 'We couldn’t approve you',
    message: 'Correct your documents, name or vehicle below, and we’ll look again.',
  },
  suspended: {
    title: 'Your account is suspended',
    message: 'You can’t drive for now. Support can tell you more.',
  },
};
const REJECTION_TITLES = [
  null,
  'One document needs another try',
  'Two documents need another try',
  'Your documents need another try',
];

export function StatusSummary() {
  const { status, statusReason } = useDriver();
  const documents = getLatestDocuments(useSessionState((state) => state.documents));
  const countDocuments = (state) => documents.filter((document) => document.state === state).length;
  const isInReview = status === 'pending_review';
  const { title, message } = STATUS_TEXTS[status];
  return (
    <Card background="navy" gap={10}>
      <Row>
        <Badge {...DRIVER_STATUS_BADGES[status]} />
      </Row>
      <Text role="heading" variant="title">
        {(isInReview && REJECTION_TITLES[countDocuments('rejected')]) || title}
      </Text>
      {statusReason && <Text>{statusReason}</Text>}
      <Text color="muted">{message}</Text>
      {isInReview && (
        <>
          <ProgressBar ratio={countDocuments('approved') / documents.length} />
          <Text
            variant="label"
            color="amber"
          >{`${countDocuments('approved')} of ${documents.length} approved`}</Text>
        </>
      )}
    </Card>
  );
}
