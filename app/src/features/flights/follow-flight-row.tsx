import type { ReactElement } from 'react';

import { FollowSwitch } from '../../components/following/follow-switch';
import { useDatabaseWrite } from '../../database/database-hooks';
import { setFlightFollowed, setTripFollowed } from '../../database/follow-repository';
import type { SavedFlight } from '../../database/saved-flight-repository';
import { usePlatformServices } from '../../platform/platform-context';

interface FollowFlightRowProps {
  flightId: string;
  savedFlight: SavedFlight | undefined;
}

export function FollowFlightRow({ flightId, savedFlight }: FollowFlightRowProps): ReactElement {
  const writeDatabase = useDatabaseWrite();
  const { dialogs } = usePlatformServices();
  const trip = savedFlight?.tripFlight?.trip;

  async function changeFollowing(isFollowed: boolean): Promise<void> {
    if (!trip?.isFollowed) {
      writeDatabase((database) => setFlightFollowed(database, flightId, isFollowed));
      return;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Stop following “${trip.name}”?`,
      message: 'This flight is followed with its trip. Alerts will stop for all of the trip’s flights.',
      confirmLabel: 'Stop Following',
    });
    if (!isConfirmed) return;
    writeDatabase((database) => {
      setTripFollowed(database, trip.id, false);
      setFlightFollowed(database, flightId, false);
    });
  }

  return (
    <FollowSwitch
      title="Follow this flight"
      flightIds={[flightId]}
      isFollowed={savedFlight?.isFollowed ?? false}
      onChange={(isFollowed) => void changeFollowing(isFollowed)}
    />
  );
}
