import type { ProductType, TermList } from './types';

export const ACCESSORY_TERMS: TermList = `case, cse, cs, cover, cvr, sleeve, skin, folio, protector, prot, protctr,
  screen guard, tempered glass, charger, chrgr, chgr, cable, cbl, cord, adapter, adptr, strap, band, remote, dock,
  stylus, wallet, grip, pouch, lanyard, keychain, key ring, tip, ear pad, battery, film, otterbox, popsocket`;

/** Phrases that contain an accessory term but describe the device itself. */
export const DEVICE_PART_TERMS: TermList = `charging case, aluminum case, titanium case, steel case, dual band,
  tri band, cable modem, voice remote, film camera, fitness band, smart band`;

const NON_DEVICE_TERMS: TermList = `stand, stnd, mount, mnt, bracket, holder, bag, backpack, tote, tripod, tray,
  table, desk, cabinet, cart, riser, mouse pad, cooling pad, mat, cleaner, cleaning, wipe, toy, sticker, shirt, tee, plan,
  warranty, applecare, gift card, giftcard, installation, repair`;

const device = { exclusions: NON_DEVICE_TERMS, hasAccessories: true };

export const DEVICE_TYPES: ProductType[] = [
  { ...device, categoryIds: ['phones', 'appleProducts', 'electronics'], terms: 'iphone, iphn, i phone' },
  {
    ...device,
    categoryIds: ['phones', 'electronics'],
    terms: `smartphone, cellphone, cell phone, mobile phone, flip phone, prepaid phone, unlocked phone, galaxy s,
      galaxy a, galaxy z, galaxy note, z fold, z flip, google pixel, pixel 6, pixel 7, pixel 8, pixel 9, pixel 10,
      pixel 11, pixel fold, moto g, moto edge, motorola edge, motorola razr, razr, oneplus, tracfone, hotspot,
      cellular, lte`,
    exclusions: `${NON_DEVICE_TERMS}, shade, blind, sim, airtime, refill, card, bud`,
  },
  {
    ...device,
    categoryIds: ['phones', 'electronics'],
    terms: 'phone, motorola, nokia, samsung galaxy, samsung s',
    exclusions: `${NON_DEVICE_TERMS}, cordless, corded, landline, head, ear, card, bud, watch, tab, book, fit, ring,
      smarttag, chromebook, modem, radio, monitor, tv, oled, soundbar`,
    minPriceCents: 2000,
  },
  {
    ...device,
    categoryIds: ['appleProducts', 'computers', 'electronics'],
    terms: 'ipad, macbook, mac book, macbk, imac, mac mini, mac studio, mac pro, mbp',
  },
  {
    ...device,
    categoryIds: ['appleProducts', 'wearables', 'electronics'],
    terms: 'apple watch, applewatch, apple wtch, apl watch, apl wtch, iwatch, vision pro',
  },
  {
    ...device,
    categoryIds: ['appleProducts', 'electronics'],
    terms: `airpod, air pod, airpd, airpodspro, earpod, airtag, air tag, homepod, ipod, apple tv, appletv, beats,
      powerbeats, magic mouse, magic keyboard, magic trackpad, studio display`,
  },
  // Apple's own accessories fall under its rule, although a case or a band of another brand does not.
  {
    categoryIds: ['appleProducts'],
    terms: `apple watch, apple pencil, apple iphone, apple ipad, apple airpod, apple macbook, apple magsafe,
      apple usb, apple lightning, apple thunderbolt, apple adapter, apple power, apple charger, apple cable,
      apple 20w, apple 30w, apple 35w, apple 70w, apple keyboard, apple mouse, apple remote, apple silicone`,
  },
  {
    ...device,
    categoryIds: ['computers', 'electronics'],
    terms: `laptop, lptp, chromebook, chrmbk, ultrabook, computer, gaming pc, desktop pc, mini pc, tower pc,
      notebook pc, all in one pc, thinkpad, ideapad, thinkcentre, inspiron, xps, alienware, zenbook, vivobook,
      elitebook, omnibook, hp pavilion, hp envy, acer aspire, surface pro, surface go, galaxy tab, galaxy book, fire hd,
      motherboard, mobo, cpu, gpu, graphics card, video card, geforce, rtx, radeon, ryzen, intel core, core i,
      ddr 4, ddr 5, ssd, nvme, hard drive, hdd`,
    exclusions: `${NON_DEVICE_TERMS}, chair, paper, glasses, duster`,
  },
  {
    ...device,
    categoryIds: ['computers', 'electronics'],
    terms: 'tablet, tblt, desktop, notebook, processor',
    exclusions: `${NON_DEVICE_TERMS}, food, mg, ct, count, chlorine, dishwasher, vitamin, allergy, chewable,
      organizer, ruled, leather`,
    minPriceCents: 4000,
  },
  {
    ...device,
    categoryIds: ['wearables', 'electronics'],
    terms: `smartwatch, smart watch, fitbit, fitness tracker, activity tracker, galaxy watch, pixel watch,
      gps watch, garmin watch, forerunner, fenix, vivoactive, vivosmart, venu, amazfit, oura, smart ring,
      fitness band, smart band, galaxy ring, galaxy fit, smart glasses`,
  },
  {
    ...device,
    categoryIds: ['electronics'],
    terms: 'tv, hdtv, uhdtv, ledtv, smarttv, 4ktv, television, oled, qled, uhd, bravia',
    exclusions: `${NON_DEVICE_TERMS}, dinner, console, unit, antenna, guide, seen on, blu ray, dvd, switch`,
  },
  {
    ...device,
    categoryIds: ['electronics'],
    terms: `projector, camera, camcorder, dslr, mirrorless, gopro, webcam, dash cam, dashcam, instax, drone, dji,
      headphone, hdphn, hdphone, earbud, ear bud, earphone, headset, galaxy bud, pixel bud, speaker, spkr, soundbar,
      sound bar, subwoofer, home theater, av receiver, stereo, turntable, record player, mp3 player, dvd player,
      blu ray player, microphone, bose, sonos, jbl, roku, chromecast, fire stick, firestick, echo dot, echo show,
      kindle, ereader, e reader, router, modem, mesh wifi, printer, scanner, video doorbell, gps, garmin,
      cordless phone, walkie talkie, two way radio, keyboard, wireless mouse, gaming mouse, logitech, power bank,
      flash drive, memory card, sd card, microsd, glowforge`,
    exclusions: `${NON_DEVICE_TERMS}, ink, toner, paper, filament, wire, kindle edition, kindle book`,
  },
  {
    ...device,
    categoryIds: ['electronics'],
    terms: 'monitor, mntr, nook, radio',
    exclusions: `${NON_DEVICE_TERMS}, arm, pressure, glucose, breakfast, dining, flyer`,
    minPriceCents: 2500,
  },
  // A receipt often prints only a brand and a model number.
  {
    ...device,
    categoryIds: ['appleProducts', 'electronics'],
    terms: 'apple, apl',
    exclusions: `${NON_DEVICE_TERMS}, tree, pie, cider, brandy, basket, wreath, candle, press`,
    minPriceCents: 6000,
    isPriceRequired: true,
  },
  {
    ...device,
    categoryIds: ['electronics'],
    terms: 'vizio, tcl, hisense, sony, onn, canon, nikon, fujifilm, epson, netgear, sennheiser, skullcandy',
    minPriceCents: 4000,
    exceptPolicyIds: ['gamestop'],
  },
  {
    categoryIds: ['electronics'],
    terms: 'glowforge, nook glowlight, nook tablet',
    exclusions: 'cover, case',
  },
  {
    ...device,
    categoryIds: ['electronics'],
    terms: `playstation, ps5, ps4, xbox, nintendo, switch 2, switch oled, switch lite, game console, steam deck,
      meta quest, oculus, dualsense, joy con, wireless controller, game controller`,
    exceptPolicyIds: ['gamestop'],
  },
  {
    categoryIds: ['electronics'],
    terms: 'video game, dvd, blu ray, bluray, vinyl record, vinyl lp, music cd',
    onlyPolicyIds: ['target'],
  },
  {
    categoryIds: ['software'],
    terms: `software, antivirus, microsoft 365, microsoft office, ms office, office 365, office home, turbotax,
      quickbooks, quicken, norton 360, mcafee, photoshop, kindle edition, kindle book, ebook, e book, etextbook,
      digital textbook, digital album`,
    exclusions: 'reader, laptop',
  },
  {
    categoryIds: ['hearingAids'],
    terms: 'hearing aid, hearing amplifier',
    exclusions: 'battery, batteries, batt',
  },
];
