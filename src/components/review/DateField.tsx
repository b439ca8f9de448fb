import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateFieldName, ReceiptForm } from '@/hooks/useReceiptForm';
import type { CalendarDate } from '@/lib/deadlines/calendarDate';

import { DateSheet } from './DateSheet';

interface DateFieldProps extends FieldProps {
  form: ReceiptForm;
  name: DateFieldName;
}

export function DateField({ form, name, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const value = form.values[name];

  const selectDate = (date: CalendarDate | null) => {
    form.setOpenSheet(null);
    form.setFields({ [name]: date });
  };

  return (
    <>
      <SelectField
        {...field}
        icon="calendar-outline"
        value={value && formatDate(value)}
        placeholder={t('review.chooseDate')}
        onPress={() => form.setOpenSheet(name)}
      />
      {form.openSheet === name && (
        <DateSheet
          title={field.label}
          value={value}
          hasShortcuts={name !== 'manualDate'}
          onSelect={selectDate}
          onClose={() => form.setOpenSheet(null)}
        />
      )}
    </>
  );
}
