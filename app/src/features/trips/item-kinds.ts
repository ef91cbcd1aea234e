import BedDouble from 'lucide-react-native/icons/bed-double';
import Car from 'lucide-react-native/icons/car';
import Plane from 'lucide-react-native/icons/plane';

export const ITEM_KINDS = {
  flight: {
    label: 'Flight',
    hint: 'Just the number and the date',
    icon: Plane,
    tone: 'accent',
    editorRoute: 'FlightEditor',
  },
  hotel: {
    label: 'Hotel',
    hint: 'Search for it or type it in',
    icon: BedDouble,
    tone: 'info',
    editorRoute: 'HotelEditor',
  },
  car: { label: 'Car', hint: 'Pickup and drop-off', icon: Car, tone: 'success', editorRoute: 'CarEditor' },
} as const;

export type ItemEditorRoute = (typeof ITEM_KINDS)[keyof typeof ITEM_KINDS]['editorRoute'];
