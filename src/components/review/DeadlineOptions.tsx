import { useTranslation } from 'react-i18next';

import { UncoveredStoreLink } from '@/components/policies/UncoveredStoreLink';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { isDeliveryDateUsed } from '@/lib/deadlines/windowOptions';

import { DateField } from './DateField';
import { ManualDeadlineFields } from './ManualDeadlineFields';

/** What changes the deadline besides the store and the purchase date: delivery, membership, or the user's own date. */
export function DeadlineOptions({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { describeProgram } = useDeadlineTexts();
  const { values, draft, policy, evaluation, setFields } = form;
  const { isDeliveredLater, deliveryDate, membershipId } = values;
  const isManual = values.manualMode !== 'none';
  const setIsManual = (isEnabled: boolean) =>
    isEnabled ? form.enableManualDeadline() : setFields({ manualMode: 'none' });
  // A printed date that the user has accepted is a deadline too, so it leaves nothing to choose.
  const hasPrintedDeadline = evaluation.reasoning.some(({ key }) => key === 'printed');
  const isUncovered = !policy && form.isStoreKnown && !hasPrintedDeadline;

  return (
    <>
      {isUncovered && (
        <>
          <UncoveredStoreLink merchant={values.merchant} />
          <SegmentedControl
            options={[
              { value: false, label: t('review.keepUnknown') },
              { value: true, label: t('review.setDeadline') },
            ]}
            value={isManual}
            onChange={setIsManual}
          />
          {isManual && <ManualDeadlineFields form={form} />}
        </>
      )}
      <PillGroup>
        {policy?.startEvent !== 'delivery' && (
          <Pill
            icon="cube-outline"
            label={t('review.deliveredLater')}
            isChecked={isDeliveredLater}
            onPress={() =>
              setFields(
                isDeliveredLater
                  ? { isDeliveredLater: false, deliveryDate: null }
                  : { isDeliveredLater: true },
              )
            }
          />
        )}
        {!isUncovered && (
          <Pill
            icon="create-outline"
            label={t('review.setDeadline')}
            isChecked={isManual}
            onPress={() => setIsManual(!isManual)}
          />
        )}
        {policy?.membershipRules.map(({ id, programName }) => (
          <Pill
            key={id}
            icon="ribbon-outline"
            label={t('review.membership', { programName: describeProgram(programName) })}
            isChecked={id === membershipId}
            onPress={() => setFields({ membershipId: id === membershipId ? null : id })}
          />
        ))}
      </PillGroup>
      {(isDeliveredLater || deliveryDate !== null || isDeliveryDateUsed(policy, draft)) && (
        <DateField
          form={form}
          name="deliveryDate"
          label={t('receipt.deliveryDate')}
          error={form.getError('deliveryDate')}
        />
      )}
      {!isUncovered && isManual && <ManualDeadlineFields form={form} />}
    </>
  );
}
