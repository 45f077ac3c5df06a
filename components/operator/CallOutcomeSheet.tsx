import { type ReactElement, useState } from 'react';

import { CallAnswerSheet, type CallOutcome } from './CallAnswerSheet';
import {
  type CallSheetProps,
  RecordCallSheet,
  RecordNoSheet,
  RecordYesSheet,
} from './CallRecordSheets';

/** Asks for the outcome of a call if an answer is outstanding, then records it. */
export function CallOutcomeSheet(sheetProps: CallSheetProps): ReactElement {
  const { confirmationId } = sheetProps.call;
  const [outcome, setOutcome] = useState<CallOutcome>();

  if (!confirmationId || outcome === 'undecided') return <RecordCallSheet {...sheetProps} />;
  if (outcome === 'yes') return <RecordYesSheet {...sheetProps} confirmationId={confirmationId} />;
  if (outcome === 'no') return <RecordNoSheet {...sheetProps} confirmationId={confirmationId} />;
  return <CallAnswerSheet {...sheetProps} onSelect={setOutcome} />;
}
