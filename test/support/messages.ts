/** The messages of a locale by dotted key, such as `home.summary.open`. */
export function flattenMessages(messages: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}
