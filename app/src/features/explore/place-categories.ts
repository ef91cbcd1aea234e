import type { PlaceCategory } from '@airport/domain/places';
import type { LucideIcon } from 'lucide-react-native';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Utensils from 'lucide-react-native/icons/utensils';

interface CategoryAppearance {
  label: string;
  singularLabel: string;
  icon: LucideIcon;
  /** Behind a white icon, in both themes. */
  color: string;
  highlightColor: string;
}

export const CATEGORY_APPEARANCES: Record<PlaceCategory, CategoryAppearance> = {
  food: { label: 'Food', singularLabel: 'Food', icon: Utensils, color: '#C2491D', highlightColor: '#F29A4A' },
  beaches: {
    label: 'Beaches',
    singularLabel: 'Beach',
    icon: TreePalm,
    color: '#087A9E',
    highlightColor: '#3CC3CF',
  },
  sights: {
    label: 'Sights',
    singularLabel: 'Sight',
    icon: Binoculars,
    color: '#13795B',
    highlightColor: '#55BE7E',
  },
  shopping: {
    label: 'Shopping',
    singularLabel: 'Shopping',
    icon: ShoppingBag,
    color: '#6B46C1',
    highlightColor: '#B583E8',
  },
  history: {
    label: 'History',
    singularLabel: 'History',
    icon: Landmark,
    color: '#A32F3B',
    highlightColor: '#DE7466',
  },
};
