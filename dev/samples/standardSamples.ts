import { addCalendarDays, type CalendarDate } from '@/lib/deadlines/calendarDate';

import type { Sample } from './types';

/** Covers every status chip. */
export function createStandardSamples(today: CalendarDate): Sample[] {
  const getPastDate = (dayCount: number) => addCalendarDays(today, -dayCount);
  return [
    {
      id: 'sample-best-buy',
      merchant: 'Best Buy',
      policyId: 'best-buy',
      purchaseDate: getPastDate(14),
      totalCents: 37999,
      cardLast4: '4821',
      items: [['Sony WH-1000XM6 headphones', 37999]],
    },
    {
      id: 'sample-target',
      merchant: 'Target',
      policyId: 'target',
      purchaseDate: getPastDate(12),
      totalCents: 21704,
      cardLast4: '4821',
      photos: [{ kind: 'temporary', uri: '/samples/target.jpg' }],
      items: [
        ['AirPods 4', 12999],
        ['Crew tee', 1200],
        ['Table lamp', 5850, 'returned'],
      ],
    },
    {
      id: 'sample-nike',
      merchant: 'Nike',
      policyId: 'nike',
      purchaseDate: getPastDate(36),
      totalCents: 12400,
      items: [['Pegasus running shoes', 12400]],
    },
    {
      id: 'sample-walmart',
      merchant: 'Walmart',
      policyId: 'walmart',
      purchaseDate: getPastDate(14),
      totalCents: 8647,
      items: [
        ['Bath towel set', 3497],
        ['Storage bins', 2494],
        ['Throw blanket', 1997],
      ],
    },
    {
      id: 'sample-costco',
      merchant: 'Costco',
      policyId: 'costco',
      purchaseDate: getPastDate(21),
      totalCents: 9741,
      items: [['Carry-on suitcase', 8999]],
    },
    {
      id: 'sample-amazon',
      merchant: 'Amazon',
      policyId: 'amazon',
      purchaseDate: getPastDate(2),
      totalCents: 4870,
      items: [['Cast iron skillet', 4499]],
    },
    {
      id: 'sample-juniper-books',
      merchant: 'Juniper Books',
      purchaseDate: getPastDate(4),
      totalCents: 3248,
      items: [['Field guide to birds', 3000]],
    },
    {
      id: 'sample-expired',
      merchant: 'Zara',
      policyId: 'zara',
      purchaseDate: getPastDate(36),
      totalCents: 7566,
      items: [['Wool scarf', 6990]],
    },
    {
      id: 'sample-returned',
      merchant: 'REI',
      policyId: 'rei',
      purchaseDate: getPastDate(18),
      totalCents: 15430,
      items: [['Rain jacket', 15430]],
      status: 'returned',
    },
    {
      id: 'sample-kept',
      merchant: 'IKEA',
      policyId: 'ikea',
      purchaseDate: getPastDate(27),
      totalCents: 6494,
      items: [['Wall mirror', 5999]],
      status: 'kept',
    },
  ];
}
