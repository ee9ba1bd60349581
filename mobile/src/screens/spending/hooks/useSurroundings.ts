import { placesNear, type Place, type Venue } from '@couples/domain';
import { useEffect, useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/useWorkspace';
import { locate, type Whereabouts } from '../../../services/location';
import { askServer } from '../../../session/session-store';

const VENUES_TIMEOUT_MS = 4000;

export interface Surroundings {
  /** For a check-in that is saved before the phone knows where it is. */
  locating: Promise<Whereabouts>;
  /** Absent while locating. */
  here: Whereabouts | undefined;
  places: Place[];
  venueSearch: 'running' | 'done' | 'failed';
}

/** Where the phone is, and what is near: the household's own places at once, and the server's when they come. */
export function useSurroundings(): Surroundings {
  const checkIns = useRecords('checkIn');
  const [locating] = useState(locate);
  const [here, setHere] = useState<Whereabouts>();
  const [venues, setVenues] = useState<Venue[] | 'failed'>();

  useEffect(() => {
    void locating.then(async (found) => {
      setHere(found);
      if (typeof found === 'string') return setVenues([]);
      const path = `/venues/nearby?lat=${found.lat}&lon=${found.lon}`;
      setVenues(
        await askServer<Venue[]>({ method: 'GET', path, timeoutMs: VENUES_TIMEOUT_MS }).catch(() => 'failed' as const),
      );
    });
  }, [locating]);

  const places = useMemo(
    () => (typeof here === 'object' ? placesNear(here, Array.isArray(venues) ? venues : [], checkIns) : []),
    [here, venues, checkIns],
  );
  return { locating, here, places, venueSearch: Array.isArray(venues) ? 'done' : (venues ?? 'running') };
}
