import type { ProductType } from './types';

export const PERSONAL_GOODS_TYPES: ProductType[] = [
  {
    categoryIds: ['jewelryAndWatches'],
    terms: `watch, wristwatch, wtch, chronograph, timex, seiko, bulova, g shock, necklace, earring, bracelet, bangle,
      pendant, anklet, ring, fine jewelry, 10k gold, 14k, 18k, sterling silver`,
    exclusions: `battery, box, holder, cleaner, toy, light, lamp, key, napkin, curtain, binder, doorbell, camera, onion,
      dog, cap`,
  },
  {
    categoryIds: ['eyewear'],
    terms: `eyeglass, eye glasses, prescription glasses, rx glasses, prescription lens, rx lens, progressive lens,
      single vision, contact lens, acuvue, biofinity`,
    exclusions: 'case, solution, cleaner, wipe, cloth, repair, chain',
  },
  {
    categoryIds: ['beauty'],
    terms: `sephora, makeup, lipstick, lip gloss, lip liner, lip oil, lip balm, mascara, eyeliner, eyeshadow,
      eye shadow, brow, concealer, foundation, bronzer, setting spray, setting powder, powder blush, liquid blush,
      perfume, parfum, cologne, fragrance, eau de, edp, edt, serum, moisturizer, cleanser, face cream, eye cream,
      face mask, skincare, nail polish, shampoo, fenty, rare beauty, clinique, olaplex`,
    exclusions: 'mirror, organizer, bag, carpet, mattress',
  },
  {
    categoryIds: ['apparelAndAccessories'],
    terms: `shirt, tshirt, tee, hoodie, sweatshirt, sweater, jacket, coat, pant, jean, jogger, legging, shorts, dress,
      skirt, pajama, sock, shoe, sneaker, slipper, hat, beanie, scarf, glove, backpack, wallet, lanyard, keychain`,
  },
  // GameStop's rule lists accessories beside apparel.
  {
    categoryIds: ['apparelAndAccessories'],
    terms: 'controller, dualsense, joy con, case, charger, cable, dock',
    onlyPolicyIds: ['gamestop'],
  },
  {
    categoryIds: ['collectibles'],
    terms: `collectible, collectable, collector, collectors edition, special edition, limited edition, funko,
      pop vinyl, amiibo, action figure, figurine, statue, trading card, tcg, booster pack, booster box,
      pokemon card, autographed`,
  },
  {
    categoryIds: ['luxuryItems'],
    terms: 'rolex, cartier, louis vuitton, gucci, prada, hermes, fendi, balenciaga, burberry',
  },
  { categoryIds: ['babyProducts'], terms: 'diaper, stroller, car seat, crib, bassinet, pacifier, onesie' },
  {
    categoryIds: ['groceries'],
    terms: `milk, egg, butter, cheese, cheddar, mozzarella, yogurt, ice cream, sour cream, creamer, bread, bagel, bun,
      muffin, croissant, donut, cake, pie, cookie, tortilla, beef, steak, chicken, chkn, turkey, pork, bacon, ham,
      sausage, hot dog, salmon, shrimp, tuna, tilapia, apples, gala apple, fuji apple, honeycrisp,
      granny smith, cider, pineapple, berries, banana, oranges, grape, strawberry, strawberries,
      blueberry, blueberries, raspberries, lemon, lime, melon, watermelon, peaches, pear, avocado, tomato, potato,
      onion, lettuce, romaine, spinach, salad, broccoli, carrot, celery, cucumber, pepper, corn, mushroom, bean, rice,
      pasta, spaghetti, noodle, cereal, oatmeal, granola, flour, sugar, olive oil, soup, sauce, salsa, ketchup, mayo,
      peanut, almond, honey, jam, chip, cracker, pretzel, popcorn, candy, chocolate, snack, pizza, juice, soda, cola,
      pepsi, coffee, tea, spring water, purified water, bottled water, sparkling water, produce, deli, bakery`,
    exclusions: `maker, machine, cooker, grinder, press, pan, pot, dish, plate, bowl, mug, kettle, knife, knives, slicer,
      grater, cutter, peeler, board, table, towel, candle, scent, soap, lotion, shampoo, cleaner, toy, shirt, tee,
      chair, gift card`,
  },
  {
    categoryIds: ['preOwnedOrOpenBox'],
    terms: 'pre owned, preowned, used, refurbished, refurb, open box, openbox, as is, lenovo outlet',
  },
  { categoryIds: ['marketplaceItems'], terms: 'marketplace, target plus, third party seller' },
  { categoryIds: ['amazonHaul'], terms: 'amazon haul' },
];
