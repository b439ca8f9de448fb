import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui/Note';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { ReceiptForm } from '@/hooks/useReceiptForm';

import { DateField } from './DateField';

export function ManualDeadlineFields({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { manualMode, manualDaysText } = form.values;
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'days', label: t('review.manualModeDays') },
          { value: 'date', label: t('review.manualModeDate') },
        ]}
        value={manualMode}
        onChange={(mode) => form.setFields({ manualMode: mode })}
      />
      {manualMode === 'date' ? (
        <DateField
          form={form}
          name="manualDate"
          label={t('review.manualDate')}
          error={form.getError('manualDate')}
        />
      ) : (
        <TextField
          label={t('review.manualDays')}
          value={manualDaysText}
          inputMode="numeric"
          error={form.getError('manualDaysText')}
          onChangeText={(text) => form.setFields({ manualDaysText: text })}
        />
      )}
      {manualMode === 'days' && !form.policy && (
        <Note icon="bookmark-outline" text={t('review.manualDaysRemembered')} />
      )}
    </>
  );
}
