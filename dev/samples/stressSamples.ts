import { addCalendarDays, type CalendarDate } from '@/lib/deadlines/calendarDate';

import type { Sample } from './types';

const HOUSEHOLD_ITEMS = ['Bath mat', 'Dinner plate', 'Picture frame', 'Pillowcase', 'Storage basket'];

/** The latest December 5 that is not after `today`. */
function getDecemberDate(today: CalendarDate): CalendarDate {
  const year = Number(today.slice(0, 4));
  return `${today >= `${year}-12-05` ? year : year - 1}-12-05`;
}

/** Long text, large values and each way of arriving at a deadline. */
export function createStressSamples(today: CalendarDate): Sample[] {
  const getPastDate = (dayCount: number) => addCalendarDays(today, -dayCount);
  return [
    {
      id: 'sample-long-names',
      merchant: 'The Great Northwestern Outdoor Equipment & Mountaineering Supply Cooperative',
      purchaseDate: getPastDate(25),
      totalCents: 1248650,
      manualDeadline: { kind: 'days', dayCount: 30 },
      items: [
        ['Four-season expedition tent with extended vestibule, footprint and titanium stakes', 1153487],
      ],
    },
    {
      id: 'sample-many-items',
      merchant: 'Target',
      policyId: 'target',
      purchaseDate: getPastDate(6),
      totalCents: 61659,
      items: Array.from({ length: 40 }, (_, index) => [
        `${HOUSEHOLD_ITEMS[index % HOUSEHOLD_ITEMS.length]} ${index + 1}`,
        449 + index * 50,
      ]),
    },
    {
      id: 'sample-euro',
      merchant: 'Maison Verte',
      purchaseDate: getPastDate(3),
      totalCents: 8900,
      currency: 'EUR',
      manualDeadline: { kind: 'days', dayCount: 14 },
      items: [['Linen shirt', 8900]],
    },
    {
      id: 'sample-december',
      merchant: 'Amazon',
      policyId: 'amazon',
      purchaseDate: getDecemberDate(today),
      isDeliveredLater: true,
      deliveryDate: getDecemberDate(today),
      totalCents: 6494,
      items: [['Wooden train set', 5999]],
    },
    {
      id: 'sample-manual',
      merchant: 'Corner Cycle Shop',
      purchaseDate: getPastDate(5),
      totalCents: 8119,
      manualDeadline: { kind: 'date', date: addCalendarDays(today, 10) },
      items: [['Bike helmet', 7500]],
    },
    {
      id: 'sample-printed',
      merchant: 'Old Navy',
      policyId: 'old-navy',
      purchaseDate: getPastDate(8),
      totalCents: 4329,
      printedReturn: {
        term: { kind: 'days', dayCount: 14 },
        quote: 'Returns accepted within 14 days',
        selection: 'earliest',
      },
      items: [['Fleece hoodie', 3999]],
    },
    {
      id: 'sample-membership',
      merchant: 'Best Buy',
      policyId: 'best-buy',
      purchaseDate: getPastDate(20),
      totalCents: 86599,
      membershipId: 'my-best-buy-plus-total',
      items: [['55" OLED TV', 79999]],
    },
    {
      id: 'sample-home-depot',
      merchant: 'The Home Depot',
      purchaseDate: getPastDate(7),
      totalCents: 13964,
      items: [['Cordless drill', 12900]],
    },
  ];
}
