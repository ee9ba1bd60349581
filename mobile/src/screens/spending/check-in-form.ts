import { checkInFields, parseAmount, parseOrRefuse, UNNAMED_PLACE, type Fields } from '@couples/domain';
import type { Form } from '../../hooks/useForm';
import { REGION } from '../../services/region';

export type CheckInText = Record<'amount' | 'venueName' | 'note', string>;

export function readCheckIn(
  form: Pick<Form<CheckInText>, 'values' | 'read'>,
): Pick<Fields<'checkIn'>, keyof CheckInText> | undefined {
  const { amount, venueName, note } = form.values;
  return form.read({
    amount: () => parseAmount(amount, REGION.decimalMark),
    venueName: () => parseOrRefuse(checkInFields.shape.venueName, venueName.trim() || UNNAMED_PLACE),
    note: () => parseOrRefuse(checkInFields.shape.note, note),
  });
}
