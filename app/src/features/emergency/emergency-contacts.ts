/** No number here has been test-dialed. Check each against its source before a release. */
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Shield from 'lucide-react-native/icons/shield';
import Signal from 'lucide-react-native/icons/signal';

import type { Tone } from '../../theme/colors';

export interface EmergencyNumber {
  label: string;
  /** As displayed. The dialed number is derived from it, so the two cannot differ. */
  number: string;
  note?: string;
  icon: LucideIcon;
  tone: Tone;
}

/** https://vitema.vi.gov/news/news-details/2025/04/16/us-virgin-islands-launches-life-saving-text-to-911-emergency-service */
export const GENERAL_EMERGENCY_NUMBER = '911';

export const EMERGENCY_SERVICES: EmergencyNumber[] = [
  { label: 'Police', number: GENERAL_EMERGENCY_NUMBER, icon: Shield, tone: 'info' },
  { label: 'Fire', number: GENERAL_EMERGENCY_NUMBER, icon: Flame, tone: 'danger' },
  { label: 'Ambulance', number: GENERAL_EMERGENCY_NUMBER, icon: Ambulance, tone: 'success' },
  // Sector San Juan, which covers the territory: https://content.govdelivery.com/accounts/USDHSCG/bulletins/26140a5
  {
    label: 'Coast Guard',
    number: '(787) 289-2041',
    note: 'At sea, use VHF channel 16',
    icon: LifeBuoy,
    tone: 'accent',
  },
];

export const OTHER_HELP_NUMBERS: EmergencyNumber[] = [
  // https://stjohntradewinds.com/shortage-of-emts-911-woes-slow-response-to-medical-emergencies/
  {
    label: 'If 911 doesn’t connect',
    number: '(340) 776-9110',
    note: 'St. Thomas dispatch. Also use it if your call is answered outside the territory.',
    icon: Signal,
    tone: 'neutral',
  },
  // https://stjohntradewinds.com/v-i-department-of-health-joins-2022-national-recognition-of-poison-prevention-week/
  {
    label: 'Poison Help',
    number: '(800) 222-1222',
    note: 'Free, 24 hours',
    icon: FlaskConical,
    tone: 'neutral',
  },
];

export const HOSPITAL = {
  name: 'Schneider Regional Medical Center',
  address: '9048 Sugar Estate, St. Thomas',
  /** The center's cancer institute in OpenStreetMap. Other published points for the hospital are 2 to 3 km off. */
  coordinates: { lat: 18.33959, lon: -64.91438 },
};
