import { formatItemCount, PACKING_TEMPLATES, type PackingTemplate } from '@airport/domain/packing';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { Database } from '../../database/open-database';
import { listPackingItems, type PackingListSummary } from '../../database/packing-repository';

/** What a new list starts from: nothing, a template or an existing list. */
export interface ListSource {
  id: string;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  suggestedName: string;
  getItemTexts: (database: Database) => string[];
}

const TEMPLATE_ICONS: Record<PackingTemplate['id'], LucideIcon> = {
  beach: TreePalm,
  sailing: Sailboat,
  business: BriefcaseBusiness,
};

export const EMPTY_SOURCE: ListSource = {
  id: 'empty',
  title: 'Empty list',
  subtitle: 'Add your own items',
  icon: ListPlus,
  suggestedName: '',
  getItemTexts: () => [],
};

export const TEMPLATE_SOURCES: ListSource[] = PACKING_TEMPLATES.map(({ id, name, itemTexts }) => ({
  id,
  title: name,
  subtitle: formatItemCount(itemTexts.length),
  icon: TEMPLATE_ICONS[id],
  suggestedName: name,
  getItemTexts: () => itemTexts,
}));

export function createCopySource(list: PackingListSummary): ListSource {
  return {
    id: list.id,
    title: `Copy of ${list.name}`,
    subtitle: formatItemCount(list.itemCount),
    icon: Copy,
    suggestedName: `${list.name} copy`,
    getItemTexts: (database) => listPackingItems(database, list.id).map((item) => item.text),
  };
}
