import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useFieldError } from '@/hooks/useFieldError';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { formatAmountText, parseAmount } from '@/lib/formatting/amountText';
import { upsertItem, removeItem } from '@/lib/forms/draftEdits';
import { itemFormSchema } from '@/lib/forms/itemForm';
import { MAX_NAME_LENGTH } from '@/lib/receipts/limits';
import type { DraftItem } from '@/lib/receipts/types';

import { WindowOptionList } from './WindowOptionList';

interface ItemSheetProps {
  form: ReceiptForm;
  /** An item of the draft, or a new one that is not in it yet. */
  item: DraftItem;
  onClose: () => void;
}

/** Closing the sheet in any way keeps what was typed, or shows why it cannot be kept. */
export function ItemSheet({ form, item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const translateError = useFieldError();
  const priceInput = useRef<TextInput>(null);
  const [categoryChoice, setCategoryChoice] = useState(item.categoryChoice);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: item.name, priceText: formatAmountText(item.priceCents) },
    resolver: zodResolver(itemFormSchema),
    shouldFocusError: false,
  });
  const name = useController({ control, name: 'name' });
  const price = useController({ control, name: 'priceText' });
  const isNew = !form.draft.items.some(({ id }) => id === item.id);

  const commitItem = handleSubmit((values) => {
    const edited = { ...item, name: values.name, priceCents: parseAmount(values.priceText), categoryChoice };
    form.editDraft((draft) => upsertItem(draft, edited));
    onClose();
  });

  const deleteItem = () => {
    form.editDraft((draft) => removeItem(draft, item.id));
    onClose();
  };

  const closeSheet = () =>
    isNew && name.field.value === '' && price.field.value === '' ? onClose() : commitItem();

  return (
    <Sheet
      title={t('review.item')}
      onClose={closeSheet}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <TextField
        label={t('review.itemName')}
        value={name.field.value}
        autoFocus={isNew}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        error={translateError(name.fieldState.error)}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => priceInput.current?.focus()}
      />
      <TextField
        ref={priceInput}
        label={t('review.itemPrice')}
        value={price.field.value}
        inputMode="decimal"
        placeholder="0.00"
        error={translateError(price.fieldState.error)}
        onChangeText={price.field.onChange}
      />
      <Section label={t('deadline.returnWindow')}>
        <WindowOptionList
          form={form}
          item={{ ...item, name: name.field.value, categoryChoice }}
          onSelect={setCategoryChoice}
        />
      </Section>
      <Button
        label={t('review.removeItem')}
        icon="trash-outline"
        variant="destructiveText"
        onPress={deleteItem}
      />
    </Sheet>
  );
}
