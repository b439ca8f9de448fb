import { type CalendarDate, toUtcDate } from '@/lib/deadlines/calendarDate';
import type { Language } from '@/lib/settings/types';
import { getCached } from '@/lib/utilities/getCached';

const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-US', zh: 'zh-CN' };

const DATE_STYLES = {
  /** Jan 12 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 12, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Tue, Jan 12 */
  weekdayShort: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Tuesday, January 12 */
  weekdayLong: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tuesday, January 12, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  month: { month: 'short' },
  monthAndYear: { year: 'numeric', month: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

function getDateOptions(language: Language, style: DateStyle): Intl.DateTimeFormatOptions {
  // "Mar, 12 de ene" is a Tuesday in January, but reads as March 12.
  if (language === 'es' && style === 'weekdayShort') return { month: 'long', day: 'numeric' };
  return DATE_STYLES[style];
}

// Constructing an Intl formatter crosses into platform code on Hermes, and costs far more than using one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getLocale(language: Language): string {
  return LOCALES[language];
}

export function formatDate(language: Language, date: CalendarDate, style: DateStyle): string {
  return getCached(
    dateFormats,
    `${language} ${style}`,
    () => new Intl.DateTimeFormat(LOCALES[language], { ...getDateOptions(language, style), timeZone: 'UTC' }),
  ).format(toUtcDate(date).getTime());
}

export function formatTime(language: Language, time: number, timeZone: string): string {
  return new Intl.DateTimeFormat(LOCALES[language], { hour: 'numeric', minute: '2-digit', timeZone }).format(
    time,
  );
}

export function formatMoney(language: Language, cents: number, currency: string): string {
  return getCached(
    numberFormats,
    `${language} ${currency}`,
    () => new Intl.NumberFormat(LOCALES[language], { style: 'currency', currency }),
  ).format(cents / 100);
}

/** Spanish month and weekday names are lower case, except at the start of a heading. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCard(cardLast4: string): string {
  return `•••• ${cardLast4}`;
}
