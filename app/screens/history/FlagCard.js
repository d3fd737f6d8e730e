import { t } from '@flagfall/rules/i18n/translate.js';
import { MISSING_PIN_NOTE } from '@flagfall/rules/stages.js';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Divider, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';

const FLAG_TITLES = {
  estimated_fare: () => t('history.flagReasons.estimatedFare'),
  early_end: () => t('history.flagReasons.earlyEnd'),
  high_fare: () => t('history.flagReasons.highFare'),
  amount_mismatch: () => t('history.flagReasons.amountMismatch'),
  cash_mismatch: () => t('history.flagReasons.cashMismatch'),
  implausible_speed: () => t('history.flagReasons.implausibleSpeed'),
  mocked_location: () => t('history.flagReasons.mockedLocation'),
  stage_mismatch: () => t('history.flagReasons.stageMismatch'),
  uncertain_time: () => t('history.flagReasons.uncertainTime'),
  remote_start: () => t('history.flagReasons.remoteStart'),
  unsafe: () => t('history.flagReasons.unsafe'),
  late_stage: () => t('history.flagReasons.lateStage'),
  pin_unavailable: () => t('history.flagReasons.pinUnavailable'),
  unpaid: () => t('history.flagReasons.unpaid'),
  problem: () => t('history.flagReasons.problem'),
};

export function FlagCard({ flag: { reason, note, answer } }) {
  const shownNote = note === MISSING_PIN_NOTE ? t('ride.missingPin.reportNote') : note;
  return (
    <Card gap={8}>
      <Row isSpread>
        <Text variant="strong">{FLAG_TITLES[reason]?.() ?? t('history.flag.sent')}</Text>
        {answer ? (
          <Badge label={t('history.flag.answered')} tone="good" />
        ) : (
          <Badge label={t('history.flag.inReview')} />
        )}
      </Row>
      {note && <Text color="muted">{shownNote}</Text>}
      {answer && (
        <>
          <Divider />
          <Text variant="overline" color="muted">
            {t('history.flag.dispatch')}
          </Text>
          <Text>{answer}</Text>
        </>
      )}
    </Card>
  );
}
