import type { Airport } from '@airport/domain/airports';
import { type ReactElement, useState } from 'react';

import { useCompactLayout } from '../../hooks/use-compact-layout';
import { AirportSearchModal } from './airport-search-modal';
import { PickerField } from './picker-field';

interface AirportFieldProps {
  label: string;
  /** An empty `code` means that nothing is chosen. */
  value: { code: string; city: string };
  hasError?: boolean;
  onChange: (airport: Airport) => void;
}

export function AirportField({ label, value, hasError, onChange }: AirportFieldProps): ReactElement {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { isNarrow } = useCompactLayout();
  const separator = isNarrow ? '\n' : ' · ';

  return (
    <>
      <PickerField
        label={label}
        valueText={value.code ? `${value.code}${separator}${value.city}` : undefined}
        placeholder="Choose airport"
        hasError={hasError}
        onPress={() => setIsSearchOpen(true)}
      />
      {isSearchOpen && (
        <AirportSearchModal title={label} onSelect={onChange} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}
