import { findCurrency } from '@airport/domain/currency';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';

import { RowGroup } from '../../components/card';
import { CurrencyFlag } from '../../components/currency/currency-flag';
import { CurrencyPicker } from '../../components/currency/currency-picker';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { SwitchRow } from '../../components/switch-row';
import { useDatabaseWrite } from '../../database/database-hooks';
import { saveSettings, type Settings } from '../../database/settings-repository';
import { useSettings } from '../../database/use-settings';
import { useNotificationPermission } from '../../notifications/use-notification-permission';
import { ChoiceRow } from './choice-row';

export function PreferenceRows(): ReactElement {
  const { homeCurrency, use24h, useMetricUnits, areRemindersEnabled } = useSettings();
  const writeDatabase = useDatabaseWrite();
  const { status: permissionStatus, enableAction } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currencyName = findCurrency(homeCurrency)?.name;

  function changeSettings(changes: Partial<Settings>): void {
    writeDatabase((database) => saveSettings(database, changes));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Home currency"
          subtitle={currencyName ? `${homeCurrency} · ${currencyName}` : homeCurrency}
          trailing={
            <>
              <CurrencyFlag currencyCode={homeCurrency} />
              <Icon icon={ChevronRight} size={18} />
            </>
          }
          onPress={() => setIsPickerOpen(true)}
        />
        <ChoiceRow
          title="Time"
          offLabel="12-hour"
          onLabel="24-hour"
          value={use24h}
          onChange={(value) => changeSettings({ use24h: value })}
        />
        <ChoiceRow
          title="Units"
          offLabel="Miles, °F"
          onLabel="Km, °C"
          value={useMetricUnits}
          onChange={(value) => changeSettings({ useMetricUnits: value })}
        />
        <SwitchRow
          title="Flight reminders"
          subtitle="When to check in and when to leave"
          value={areRemindersEnabled}
          onChange={(value) => changeSettings({ areRemindersEnabled: value })}
        />
      </RowGroup>
      {areRemindersEnabled && permissionStatus !== undefined && permissionStatus !== 'granted' && (
        <Notice
          icon={BellOff}
          tone={permissionStatus === 'denied' ? 'warning' : 'accent'}
          message="Reminders need notifications."
          action={enableAction}
        />
      )}
      {isPickerOpen && (
        <CurrencyPicker
          title="Home currency"
          selectedCode={homeCurrency}
          onSelect={(code) => changeSettings({ homeCurrency: code })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
