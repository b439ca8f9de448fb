import type { ProductType } from './types';

/** Matched against the heading above an item. A heading never implies `phones`: cases share that aisle. */
export const DEPARTMENT_TYPES: ProductType[] = [
  { categoryIds: ['electronics'], terms: 'electronic, elec, entertainment, tv, audio, camera' },
  { categoryIds: ['computers', 'electronics'], terms: 'computer, computing, laptop, tablet' },
  { categoryIds: ['software'], terms: 'software' },
  { categoryIds: ['majorAppliances'], terms: 'major appliance, large appliance' },
  { categoryIds: ['smallAppliances'], terms: 'small appliance, small electric, kitchen electric' },
  { categoryIds: ['vacuums'], terms: 'floor care, floorcare, vacuum' },
  { categoryIds: ['furniture'], terms: 'furniture' },
  { categoryIds: ['mattresses'], terms: 'mattress' },
  { categoryIds: ['seasonalDecor'], terms: 'seasonal, holiday, christmas, halloween, trim a tree' },
  { categoryIds: ['plants'], terms: 'live goods, plant' },
  { categoryIds: ['poweredEquipment'], terms: 'power equipment' },
  { categoryIds: ['jewelryAndWatches'], terms: 'jewelry, watch' },
  { categoryIds: ['eyewear'], terms: 'optical, vision center, eyewear' },
  { categoryIds: ['beauty'], terms: 'beauty, cosmetic, fragrance, sephora' },
  { categoryIds: ['apparelAndAccessories'], terms: 'apparel, clothing, accessories' },
  { categoryIds: ['collectibles'], terms: 'collectible' },
  {
    categoryIds: ['groceries'],
    terms: 'grocery, groceries, food, produce, meat, seafood, bakery, dairy, deli, frozen',
  },
  { categoryIds: ['preOwnedOrOpenBox'], terms: 'pre owned, preowned, open box' },
  { categoryIds: ['marketplaceItems'], terms: 'marketplace, target plus' },
];
