import { type CurrencyMatch, findCurrency, listCurrencies, searchCurrencies } from '@airport/domain/currency';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useSettings } from '../../database/use-settings';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { SearchModal } from '../search-modal';
import { CurrencyFlag } from './currency-flag';
import { useCurrencyPreferences } from './use-currency-preferences';

/** The island's currency, its neighbors' and its main visitors'. */
const SUGGESTED_CODES = ['USD', 'EUR', 'CAD', 'GBP', 'XCD'];

interface PickerRow extends CurrencyMatch {
  sectionTitle?: string;
}

function createSection(sectionTitle: string, codes: string[]): PickerRow[] {
  const currencies = [...new Set(codes)].flatMap((code) => findCurrency(code) ?? []);
  return currencies.map((currency) => ({ currency, sectionTitle }));
}

interface CurrencyPickerProps {
  title: string;
  selectedCode: string;
  onSelect: (currencyCode: string) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function CurrencyPicker({
  title,
  selectedCode,
  onSelect,
  onClose,
}: CurrencyPickerProps): ReactElement {
  const { homeCurrency } = useSettings();
  const { recentCurrencies } = useCurrencyPreferences();

  function searchRows(searchText: string): PickerRow[] {
    if (searchText.trim() !== '') return searchCurrencies(searchText);
    return [
      ...(recentCurrencies.length > 0
        ? createSection('Recent', recentCurrencies)
        : createSection('Suggested', [homeCurrency, ...SUGGESTED_CODES])),
      ...listCurrencies().map((currency) => ({ currency, sectionTitle: 'All currencies' })),
    ];
  }

  function selectCurrency(currencyCode: string): void {
    onSelect(currencyCode);
    onClose();
  }

  return (
    <SearchModal
      title={title}
      placeholder="Currency or country"
      searchRows={searchRows}
      getRowKey={({ currency, sectionTitle = 'Matches' }) => `${sectionTitle}/${currency.code}`}
      getSectionTitle={(row) => row.sectionTitle}
      renderRow={({ currency: { code, name }, countryName }) => (
        <ListRow
          title={name}
          subtitle={countryName ? `${code} · ${countryName}` : code}
          leading={<CurrencyFlag currencyCode={code} />}
          trailing={code === selectedCode ? <Icon icon={Check} color="accent" /> : null}
          aria-selected={code === selectedCode}
          onPress={() => selectCurrency(code)}
        />
      )}
      noMatchMessage="Try the country’s name, or a three-letter code such as EUR."
      onClose={onClose}
    />
  );
}
