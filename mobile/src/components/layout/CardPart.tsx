import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';

export type Part = 'whole' | 'top' | 'middle' | 'bottom';

const OPEN_ABOVE = { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const OPEN_BELOW = { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

const styles = StyleSheet.create({
  whole: {},
  top: OPEN_BELOW,
  middle: { ...OPEN_ABOVE, ...OPEN_BELOW },
  bottom: OPEN_ABOVE,
});

/** A slice of a card, so that one card can span many rows of a virtual list. */
export function CardPart({ part, style, ...view }: ViewProps & { part: Part }): ReactNode {
  return <Card {...view} style={[styles[part], style]} />;
}
