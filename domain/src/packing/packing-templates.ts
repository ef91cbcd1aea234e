export interface PackingTemplate {
  id: 'beach' | 'sailing' | 'business';
  name: string;
  itemTexts: string[];
}

export const PACKING_TEMPLATES: PackingTemplate[] = [
  {
    id: 'beach',
    name: 'Beach week',
    itemTexts: [
      'Passport or ID',
      'Mineral sunscreen',
      'Swimsuits',
      'Cover-up for town',
      'Rash guard',
      'Sun hat',
      'Sunglasses',
      'Snorkel and mask',
      'Water shoes',
      'Sandals',
      'Shorts and T-shirts',
      'Dinner outfit',
      'Underwear and sleepwear',
      'Light rain jacket',
      'Insect repellent',
      'Toiletries',
      'Medications',
      'Beach bag',
      'Water bottle',
      'Phone charger',
      'Cash for taxis',
    ],
  },
  {
    id: 'sailing',
    name: 'Sailing trip',
    itemTexts: [
      'Passport',
      'Charter papers',
      'Soft duffel bag',
      'Mineral sunscreen',
      'Seasickness remedy',
      'Non-marking deck shoes',
      'Sailing gloves',
      'Polarized sunglasses and strap',
      'Hat with a chin cord',
      'Long-sleeved sun shirts',
      'Swimsuits',
      'Windbreaker',
      'Quick-dry towel',
      'Dry bag',
      'Headlamp',
      'Toiletries',
      'Medications',
      'Power bank and cable',
      'Cash for moorings and tips',
    ],
  },
  {
    id: 'business',
    name: 'Business trip',
    itemTexts: [
      'Passport or ID',
      'Laptop and charger',
      'Phone charger',
      'Headphones',
      'Notebook and pen',
      'Business cards',
      'Lightweight jacket',
      'Shirts or blouses',
      'Pants or skirts',
      'Dress shoes',
      'Underwear and socks',
      'Sleepwear',
      'Toiletries',
      'Medications',
      'Cash for taxis',
    ],
  },
];

/** Returns the local rule that applies to an item, if any. The sunscreen ban is US Virgin Islands Act 8185. */
export function getPackingAdvice(itemText: string): string | undefined {
  return /\bsun ?(?:screen|block|cream)/i.test(itemText)
    ? 'Oxybenzone, octinoxate and octocrylene are banned on the island.'
    : undefined;
}
