import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Divider, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';

const FLAG_TITLES = {
  estimated_fare: 'Estimated fare',
  early_end: 'Fixed fare ended early',
  high_fare: 'Fare far above the estimate',
  amount_mismatch: 'Amount changed after syncing',
  cash_mismatch: 'Cash differs from the bill',
  implausible_speed: 'Unusual speed',
  mocked_location: 'Mock location',
  stage_mismatch: 'Trip doesn’t match GPS',
  uncertain_time: 'Trip time unconfirmed',
  remote_start: 'Started away from the pickup',
  unsafe: 'You didn’t feel safe',
  late_stage: 'Ended while you had no signal',
  pin_unavailable: 'Driven without a PIN',
  unpaid: 'Passenger didn’t pay',
  problem: 'Your report',
};

export function FlagCard({ flag: { reason, note, answer } }) {
  return (
    <Card gap={8}>
      <Row isSpread>
        <Text variant="strong">{FLAG_TITLES[reason] ?? 'Sent to dispatch'}</Text>
        {answer ? <Badge label="Answered" tone="good" /> : <Badge label="In review" />}
      </Row>
      {note && <Text color="muted">{note}</Text>}
      {answer && (
        <>
          <Divider />
          <Text variant="overline" color="muted">
            Dispatch
          </Text>
          <Text>{answer}</Text>
        </>
      )}
    </Card>
  );
}
