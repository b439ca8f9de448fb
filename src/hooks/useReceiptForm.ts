import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { evaluateDraft } from '@/lib/deadlines/evaluateDraft';
import type { MissingValue } from '@/lib/deadlines/types';
import {
  convertFormValues,
  convertToFormValues,
  getChangedFormValues,
  receiptFormSchema,
  type ReceiptFormValues,
  suggestManualMode,
} from '@/lib/forms/receiptForm';
import { findPolicy, matchPolicies } from '@/lib/policies/matchStore';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { useFieldError } from './useFieldError';
import { useServices } from './useServices';

type ValidatedField =
  'merchant' | 'totalText' | 'cardText' | 'deliveryDate' | 'manualDate' | 'manualDaysText';

export type DateFieldName = 'purchaseDate' | 'deliveryDate' | 'manualDate';

export type ReceiptForm = ReturnType<typeof useReceiptForm>;

/** The Review form, with the draft and the deadline that its current values give. */
export function useReceiptForm(
  initialDraft: ReceiptDraft,
  scannedPolicyIds: string[],
  initialMissingValue?: MissingValue,
) {
  const { policyCatalog } = useServices();
  const translateError = useFieldError();
  const { control, formState, getValues, setValues, trigger, handleSubmit } = useForm<ReceiptFormValues>({
    defaultValues: {
      ...convertToFormValues(initialDraft),
      ...(initialMissingValue === 'policy' && { manualMode: suggestManualMode(initialDraft) }),
    },
    resolver: zodResolver(receiptFormSchema),
  });
  const [openSheet, setOpenSheet] = useState<DateFieldName | 'merchant' | null>(
    initialMissingValue === 'policy' ? null : (initialMissingValue ?? null),
  );
  const { errors, isDirty, isSubmitted } = formState;
  const values = useWatch({ control, compute: (current) => current });
  const draft = convertFormValues(values);
  const policy = findPolicy(policyCatalog, draft.policyId);
  const listMatchingPolicies = () =>
    draft.merchant === initialDraft.merchant && scannedPolicyIds.length > 1
      ? policyCatalog.policies.filter(({ id }) => scannedPolicyIds.includes(id))
      : matchPolicies(policyCatalog, draft.merchant);
  const storeCandidates = policy ? [] : listMatchingPolicies();

  const setFields = (changes: Partial<ReceiptFormValues>) => {
    setValues(changes, { shouldDirty: true });
    // The whole form, because a change of the purchase date can resolve an error on another field.
    if (isSubmitted) void trigger();
  };

  return {
    values,
    draft,
    policy,
    /** The covered stores among which the user still has to pick. */
    storeCandidates,
    isStoreKnown: draft.merchant !== '' && storeCandidates.length === 0,
    evaluation: evaluateDraft(policyCatalog, draft),
    isDirty,
    setFields,
    /** The field whose sheet is open. */
    openSheet,
    setOpenSheet,
    enableManualDeadline: () => setFields({ manualMode: suggestManualMode(draft) }),
    getError: (field: ValidatedField) => translateError(errors[field]),
    /** Changes only the fields that `edit` changes, so text that is still being typed elsewhere stays. */
    editDraft: (edit: (draft: ReceiptDraft) => ReceiptDraft) => {
      const current = convertFormValues(getValues());
      const changes = getChangedFormValues(current, edit(current));
      // A typed total that does not parse is null in the draft, like one that was never entered.
      const totalText = getValues('totalText');
      setFields(totalText === '' ? changes : { ...changes, totalText });
    },
    submit: (onValid: (draft: ReceiptDraft) => Promise<void>, onInvalid: (fieldNames: string[]) => void) =>
      handleSubmit(
        (validValues) => onValid(convertFormValues(validValues)),
        (fieldErrors) => onInvalid(Object.keys(fieldErrors)),
      )(),
  };
}
