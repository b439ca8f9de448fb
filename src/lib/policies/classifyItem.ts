import type { DraftItem } from '@/lib/receipts/types';

import type { CategoryId } from './types';
import { DEPARTMENT_TYPES } from './vocabulary/departments';
import { ACCESSORY_TERMS, DEVICE_PART_TERMS, DEVICE_TYPES } from './vocabulary/devices';
import { HOME_GOODS_TYPES } from './vocabulary/homeGoods';
import { PERSONAL_GOODS_TYPES } from './vocabulary/personalGoods';
import { hasTerm, removeTerms, splitWords } from './vocabulary/terms';
import type { ProductType } from './vocabulary/types';

export type ItemDescription = Pick<DraftItem, 'name' | 'priceCents' | 'department' | 'isFinalSale'>;

const PRODUCT_TYPES = [...DEVICE_TYPES, ...HOME_GOODS_TYPES, ...PERSONAL_GOODS_TYPES];

/** What follows names a bundled or a compatible product: "AirPods with case", "Case for iPhone". */
const QUALIFIER = /\s(?:with\s|w\/|for\s|fits\s|compatible\s|includes\s)/i;

/** From this price on, "AIRPODS MAGSAFE CASE" is the device and not its case. */
const MIN_BUNDLE_PRICE_CENTS = 12_000;

function appliesToPolicy({ onlyPolicyIds, exceptPolicyIds }: ProductType, policyId: string): boolean {
  return (onlyPolicyIds?.includes(policyId) ?? true) && !exceptPolicyIds?.includes(policyId);
}

function matchesPrice(
  { minPriceCents = 0, isPriceRequired = false }: ProductType,
  priceCents: number | null,
): boolean {
  return priceCents === null ? !isPriceRequired : priceCents >= minPriceCents;
}

function findProductTypes({ name, priceCents }: ItemDescription, policyId: string): ProductType[] {
  const [productName = ''] = name.split(QUALIFIER);
  const words = splitWords(productName);
  // A long online title lists features after a comma ("Stick vacuum, 2 brushes"), which exclude nothing.
  const headWords = splitWords(productName.split(', ')[0] ?? '');
  const isAccessory =
    (priceCents ?? 0) < MIN_BUNDLE_PRICE_CENTS &&
    hasTerm(removeTerms(headWords, DEVICE_PART_TERMS), ACCESSORY_TERMS);

  return PRODUCT_TYPES.filter(
    (type) =>
      appliesToPolicy(type, policyId) &&
      hasTerm(words, type.terms) &&
      !(type.exclusions && hasTerm(headWords, type.exclusions)) &&
      !(type.hasAccessories && isAccessory) &&
      matchesPrice(type, priceCents),
  );
}

/** Every category that the item's name or department heading indicates, in no particular order. */
export function classifyItem(item: ItemDescription, policyId: string): Set<CategoryId> {
  const departmentWords = splitWords(item.department ?? '');
  const departmentTypes = DEPARTMENT_TYPES.filter((type) => hasTerm(departmentWords, type.terms));
  return new Set(
    [...findProductTypes(item, policyId), ...departmentTypes].flatMap((type) => type.categoryIds),
  );
}

export function isGiftCard({ name }: ItemDescription): boolean {
  const words = splitWords(name.split(QUALIFIER)[0] ?? '');
  return (
    hasTerm(
      words,
      'gift card, giftcard, gift crd, gft card, gft crd, gftcrd, egift, e gift, gift certificate',
    ) && !hasTerm(words, 'holder, box, tin, envelope, sleeve')
  );
}

export function isMarkedFinalSale({ name, isFinalSale }: ItemDescription): boolean {
  return isFinalSale || hasTerm(splitWords(name), 'final sale');
}
