import type { ReactNode } from 'react';
import { Label } from '../../../components/basics/Label';

export function OsmCredit(): ReactNode {
  return <Label kind="meta">Venues © OpenStreetMap contributors, ODbL</Label>;
}
