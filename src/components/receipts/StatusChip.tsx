import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { Tone } from '@/constants/theme';
import type { DisplayStatus } from '@/lib/deadlines/types';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'success',
  dueSoon: 'warning',
  lastDay: 'danger',
  expired: 'textMuted',
  unknown: 'textMuted',
  returned: 'info',
  kept: 'textMuted',
};

/** The tone of text about a deadline, which is colored for every status but `open`. */
export const getTextTone = (status: DisplayStatus): Tone =>
  status === 'open' ? 'textMuted' : STATUS_TONES[status];

export function StatusChip({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
