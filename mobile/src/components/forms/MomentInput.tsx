import { localDateOf, localMoment, localTimeOf } from '@couples/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDate, formatTime, REGION } from '../../services/region';
import { useColors } from '../../theme/theme';
import { Label } from '../basics/Label';
import { Touchable } from '../basics/Touchable';
import type { MomentInputProps } from './moment-input';

/** A day on which no zone changes its clocks, so that every time of day exists. */
const ANY_DAY = '2001-01-15';

/** The platform's picker: in place on iOS, and a dialog on Android. */
export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactNode {
  const { action } = useColors();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? localMoment(value, '12:00') : localMoment(ANY_DAY, value),
    onValueChange: (_event: unknown, picked: Date) => onChange(isDate ? localDateOf(picked) : localTimeOf(picked)),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} display="compact" accentColor={action} accessibilityLabel={label} />;

  const text = isDate ? formatDate('dayAndYear', value) : formatTime(value);
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: REGION.uses24HourClock })}
    >
      <Label kind="strong" tone="action">
        {text}
      </Label>
    </Touchable>
  );
}
