import type { ProductType, TermList } from './types';

const SUPPLY_TERMS: TermList = `part, hose, cord, belt, bag, cover, cleaner, kit, bulb, brush, attachment,
  replacement, refill, toy, warranty, plan`;

const NON_APPLIANCE_TERMS: TermList = `${SUPPLY_TERMS}, filter, fluid, detergent, soap, pod, pac, tab, tablet, sheet,
  ball, vent, duct, magnet, organizer, bin, liner, mat, pan, mitt, thermometer, pedestal, safe, element, install,
  installation`;

export const HOME_GOODS_TYPES: ProductType[] = [
  {
    categoryIds: ['majorAppliances'],
    terms: `refrigerator, refrigeratr, washing machine, dishwasher, dishwshr, dish washer, water heater,
      cooktop, wall oven, double oven, laundry center, washtower, range microwave, otr microwave,
      built in microwave`,
    exclusions: NON_APPLIANCE_TERMS,
  },
  {
    categoryIds: ['majorAppliances'],
    terms: 'washer, wshr, dryer, refrig, fridge, freezer, range, stove',
    exclusions: `${NON_APPLIANCE_TERMS}, flat, lock, fender, nut, bolt, zinc, pressure, power, psi, windshield, hair,
      blow, salon, ionic, dyson, shark, conair, boot, hand, paper, free range, extender, finder, golf, long, wifi,
      camp, camping, wood, pellet, pot`,
    minPriceCents: 9000,
  },
  {
    categoryIds: ['vacuums'],
    terms: `vacuum, vaccum, vacum, vac, shopvac, stickvac, roomba, irobot, roborock, dustbuster, dyson v, dyson ball,
      shark navigator, shark rotator, bissell, hoover, dirt devil, carpet cleaner, carpet shampooer, steam mop,
      robot mop, floor scrubber`,
    exclusions: `bag, belt, hose, part, attachment, replacement, refill, toy, pad, formula, solution, spray, oz,
      sealer, seal, sealed, insulated, flask, bottle, mug, tumbler, storage, vacuum filter, vac filter, breaker,
      vacuum pack, vac pack, vac pk`,
  },
  {
    categoryIds: ['smallAppliances'],
    terms: `toaster, blender, air fryer, airfryer, deep fryer, coffee maker, coffeemaker, coffee machine,
      espresso machine, espresso maker, keurig, nespresso, stand mixer, hand mixer, food processor, juicer,
      slow cooker, crockpot, crock pot, pressure cooker, rice cooker, instant pot, waffle maker, bread maker,
      ice maker, electric kettle, electric griddle, microwave, nutribullet, vitamix, steam iron, garment steamer,
      air purifier, humidifier, hair dryer, blow dryer, curling iron, flat iron, straightener, airwrap, shaver,
      beard trimmer, hair clipper, electric toothbrush, massager, massage gun, heating pad, dyson`,
    exclusions: `${SUPPLY_TERMS}, filter, liner, pod, k cup, capsule, pastry, strudel, popcorn, safe, bottle, head`,
  },
  {
    categoryIds: ['climateEquipment'],
    terms: 'air conditioner, air cond, window ac, portable ac, ac unit, window a c, portable a c, btu ac',
    exclusions: `${SUPPLY_TERMS}, filter, bracket`,
  },
  {
    categoryIds: ['poweredEquipment'],
    terms: `mower, lawnmower, lawn tractor, snowthrower, snow thrower, snowblower, snow blower, tiller, generator,
      pressure washer, power washer, chainsaw, chain saw, leaf blower, gas blower, string trimmer, gas trimmer,
      hedge trimmer, log splitter, paint sprayer, airless sprayer`,
    exclusions: `${SUPPLY_TERMS}, filter, blade, oil, plug, nozzle, line, wheel`,
  },
  {
    categoryIds: ['motorizedVehicles'],
    terms: `ebike, e bike, electric bike, electric bicycle, elec bike, escooter, e scooter, electric scooter,
      elec scooter, hoverboard, golf cart, go kart, atv, utv, dirt bike, mini bike, moped`,
    exclusions: `${SUPPLY_TERMS}, helmet, lock, rack, tire, tube, charger`,
  },
  {
    categoryIds: ['mattresses'],
    terms: 'mattress, matress, mttrs, box spring, boxspring',
    exclusions: 'pad, topper, protector, cover, encasement, bag, air, crib, pump',
  },
  {
    categoryIds: ['furniture'],
    terms: `sofa, couch, loveseat, sectional, futon, recliner, chair, armchair, ottoman, bench, stool, barstool, table,
      desk, dresser, nightstand, armoire, bookcase, bookshelf, cabinet, sideboard, headboard, bed frame, bunk bed,
      platform bed, tv stand, dining set, patio set, seating set, gazebo, pergola, jewelry box`,
    exclusions: `cover, slipcover, cushion, pillow, pad, mat, cloth, runner, lamp, fan, organizer, calendar, salt,
      tennis, saw, knob, toy`,
    minPriceCents: 2000,
  },
  {
    categoryIds: ['seasonalDecor'],
    terms: `christmas, xmas, x mas, halloween, ornament, ornmnt, wreath, garland, tinsel, tree skirt, tree topper,
      prelit, pre lit, artificial tree, nutcracker, nativity, santa, snowman, reindeer, stocking holder, advent,
      holiday decor, holiday light, easter, thanksgiving, hanukkah, balsam hill`,
    exclusions: 'santa fe, santa cruz',
  },
  {
    categoryIds: ['plants'],
    terms: `plant, houseplant, seedling, sapling, shrub, perennial, annual, succulent, fern, orchid, rose bush,
      fruit tree, apple tree, peach tree, maple tree, arborvitae, boxwood, hydrangea, petunia, geranium, mum,
      hanging basket, live goods`,
    exclusions:
      'food, stand, pot, hanger, based, artificial, faux, fertilizer, soil, killer, fee, membership',
  },
  { categoryIds: ['inkAndToner'], terms: 'ink, toner cartridge, laser toner', exclusions: 'pen, pad' },
  {
    categoryIds: ['officeSupplies'],
    terms:
      'copy paper, printer paper, ballpoint, stapler, binder, envelope, file folder, sticky note, paper clip',
  },
];
