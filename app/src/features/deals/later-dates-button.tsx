import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';

interface LaterDatesButtonProps {
  destinationCode?: string;
  variant: 'primary' | 'secondary';
}

export function LaterDatesButton({ destinationCode, variant }: LaterDatesButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Search later dates"
      icon={CalendarSearch}
      variant={variant}
      onPress={() => navigation.navigate('Deals', { destinationCode })}
    />
  );
}
