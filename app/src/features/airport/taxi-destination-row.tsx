import { formatPassengerFares, searchTaxiDestinations, type TaxiDestination } from '@airport/domain/taxi';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';

import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { SearchModal } from '../../components/search-modal';

interface TaxiDestinationRowProps {
  destination: TaxiDestination;
  onChange: (destination: TaxiDestination) => void;
}

export function TaxiDestinationRow({ destination, onChange }: TaxiDestinationRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDestination(newDestination: TaxiDestination): void {
    setIsPickerOpen(false);
    onChange(newDestination);
  }

  return (
    <>
      <ListRow
        title={destination.name}
        subtitle={formatPassengerFares(destination)}
        aria-label={`Destination: ${destination.name}`}
        leading={<IconBadge icon={MapPin} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <SearchModal
          title="Where to?"
          placeholder="Resort, beach or area"
          searchRows={searchTaxiDestinations}
          getRowKey={({ id }) => id}
          renderRow={(row) => (
            <ListRow
              title={row.name}
              subtitle={formatPassengerFares(row)}
              aria-selected={row.id === destination.id}
              trailing={row.id === destination.id ? <Icon icon={Check} color="accent" /> : null}
              onPress={() => selectDestination(row)}
            />
          )}
          noMatchMessage="Pick somewhere close by for an estimate, and ask the driver for the exact fare."
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
