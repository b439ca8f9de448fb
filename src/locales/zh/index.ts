import type { en } from '../en';
import { notifications } from './notifications';

export const zh: typeof en = { notifications };
