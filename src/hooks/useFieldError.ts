import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_WINDOW_DAYS } from '@/lib/receipts/limits';
import type { review } from '@/locales/en/review';

/** Returns the function that translates a form schema's error, whose message is a key of `review.errors`. */
export function useFieldError() {
  const { t } = useTranslation();
  return (error: FieldError | undefined) =>
    error && t(`review.errors.${error.message as keyof typeof review.errors}`, { maxDays: MAX_WINDOW_DAYS });
}
