// A time of day is carried by a UTC instant, because Hermes caches the local zone and a local time can be
// missing on a daylight-saving day.

/** `time` is `HH:mm`. */
export function convertToUtcInstant(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function convertToTimeOfDay(utcInstant: Date): string {
  return utcInstant.toISOString().slice(11, 16);
}

export function formatTimeOfDay(time: string, locale: string): string {
  const format = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  return format.format(convertToUtcInstant(time));
}
