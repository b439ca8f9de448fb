import type { CategoryId } from '../types';

/** Comma-separated words and phrases. Each matches whole words, with or without a plural ending. */
export type TermList = string;

/** One kind of product, and how to recognize it in an item's name. */
export interface ProductType {
  categoryIds: CategoryId[];
  terms: TermList;
  /** Words that make it another product: a TV *stand*, washer *fluid*. */
  exclusions?: TermList;
  /** Whether a cheap item that also names a case, charger or strap is that accessory. */
  hasAccessories?: boolean;
  /** For a word with a cheaper second meaning: a $0.20 WASHER is hardware. Ignored when there is no price. */
  minPriceCents?: number;
  /** For a word that alone says too little: APPLE without a price is not a device. */
  isPriceRequired?: boolean;
  /** Limits the type to stores whose rule lists it. */
  onlyPolicyIds?: string[];
  /** Stores whose rule for the category leaves this type out. */
  exceptPolicyIds?: string[];
}
