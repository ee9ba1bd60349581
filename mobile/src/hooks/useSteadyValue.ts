import { useState } from 'react';
import { useHold } from '../stores/hold';

/** A value that keeps what it was for as long as the screen is held. It is for whatever changes a row's height. */
export function useSteadyValue<T extends string | boolean | undefined>(value: T): T {
  const [shown, setShown] = useState(value);
  const mustWait = useHold(({ isHeld }) => isHeld && shown !== value);
  if (!mustWait && shown !== value) setShown(value);
  return mustWait ? shown : value;
}
