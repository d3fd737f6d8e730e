import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { DropOffQuestionDialog, EarlyEndDialog, EndTimeDialog } from './CompleteDialogs.js';
import { findCompleteQuestion } from './completeQuestion.js';
import { LiveMeter } from './LiveMeter.js';
import { LiveTotal } from './LiveTotal.js';
import { TripShortcuts } from './TripShortcuts.js';

const DIALOGS_BY_QUESTION = {
  endTime: EndTimeDialog,
  dropOff: DropOffQuestionDialog,
  earlyEnd: EarlyEndDialog,
};

export function MeterPanel({ trip, onLayout }) {
  const session = useSession();
  const isCompleteOverdue = useSessionState((state) => Boolean(state.overdueDropOffAt));
  const [question, setQuestion] = useState(null);
  const QuestionDialog = DIALOGS_BY_QUESTION[question];
  const isMeteredFareOnly = !trip.fixedFare && trip.waitingFee === 0 && trip.extras.length === 0;

  function handleComplete() {
    const nextQuestion = findCompleteQuestion(session);
    if (nextQuestion) setQuestion(nextQuestion);
    else session.tripActions.completeTrip();
  }

  return (
    <Panel
      onLayout={onLayout}
      footer={<StageButton title={t('ride.complete.submit')} onPress={handleComplete} />}
    >
      {isCompleteOverdue && <Banner icon="time" message={t('ride.meter.overdue')} />}
      {isMeteredFareOnly ? <LiveMeter trip={trip} /> : <LiveTotal trip={trip} />}
      <TripShortcuts trip={trip} />
      {QuestionDialog && <QuestionDialog trip={trip} onClose={() => setQuestion(null)} />}
    </Panel>
  );
}
