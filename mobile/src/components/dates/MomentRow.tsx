import type { ReactNode } from 'react';
import { formatDate, formatTime } from '../../services/region';
import { showMomentChooser, type MomentQuestion } from '../../stores/dialogs';
import { CardRow } from '../layout/Card';

function describe({ mode, value }: MomentQuestion): string {
  if (value === null) return 'None';
  return mode === 'date' ? formatDate('dayAndYear', value) : formatTime(value);
}

/** A date or time, as a line in a card that opens the chooser. */
export function MomentRow(question: MomentQuestion): ReactNode {
  return (
    <CardRow
      icon={question.mode === 'date' ? 'calendar' : 'clock'}
      title={question.title}
      value={describe(question)}
      onPress={() => showMomentChooser(question)}
    />
  );
}
