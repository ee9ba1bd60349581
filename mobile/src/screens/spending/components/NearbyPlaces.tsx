import { metresBetween, type Place } from '@couples/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../../components/basics/Label';
import { Touchable } from '../../../components/basics/Touchable';
import { TickMark } from '../../../components/forms/Checkbox';
import { Card, CardRow } from '../../../components/layout/Card';
import type { Surroundings } from '../hooks/useSurroundings';
import { OsmCredit } from './OsmCredit';

interface Props extends Surroundings {
  picked: Place | undefined;
  onPick: (place: Place) => void;
}

function explanationOf({ here, places, venueSearch }: Surroundings): string | undefined {
  if (here === undefined) return 'Finding where you are…';
  if (here === 'refused') return 'Location is off, so this check-in gets no pin. Type the name of the place.';
  if (here === 'unknown')
    return 'Could not find where you are, so this check-in gets no pin. Type the name of the place.';
  if (venueSearch === 'running') return 'Looking for venues nearby…';
  if (venueSearch === 'failed')
    return 'Could not load venues. Type a name, or save it as “Unnamed place” and rename it later.';
  return places.length === 0 ? 'No known places nearby. Type a name, and it will be offered next time.' : undefined;
}

export function NearbyPlaces({ picked, onPick, ...surroundings }: Props): ReactNode {
  const { here, places } = surroundings;
  const explanation = explanationOf(surroundings);
  return (
    <>
      <View aria-live="polite">{explanation ? <Label kind="meta">{explanation}</Label> : null}</View>
      {typeof here === 'object' && places.length > 0 && (
        <Card role="radiogroup" aria-label="Nearby places">
          {places.map((place) => {
            const isPicked = place.venueId === picked?.venueId && place.name === picked.name;
            const detail = [`${Math.round(metresBetween(here, place))} m`, place.address].filter(Boolean).join(' · ');
            return (
              <Touchable
                key={place.venueId ?? place.name}
                role="radio"
                aria-checked={isPicked}
                onPress={() => onPick(place)}
              >
                <CardRow leading={<TickMark isTicked={isPicked} />} title={place.name} detail={detail} />
              </Touchable>
            );
          })}
        </Card>
      )}
      {places.some(({ venueId }) => venueId !== null) && <OsmCredit />}
    </>
  );
}
