import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  closesInDays_one: 'El plazo de devolución de {{merchant}} vence en {{count}} día',
  closesInDays_other: 'El plazo de devolución de {{merchant}} vence en {{count}} días',
  closesToday: 'El plazo de devolución de {{merchant}} vence hoy',
  forItem: '{{text}}: {{itemName}}',
  forItems: '{{text}}: {{itemName}} y {{otherCount}} más',
  openApp: 'Abre Tillday para seguir recibiendo tus recordatorios',
  channelName: 'Recordatorios de devolución',
};
