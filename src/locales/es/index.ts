import type { en } from '../en';
import { notifications } from './notifications';

export const es: typeof en = { notifications };
