import { useLocalSearchParams } from 'expo-router';

import { ReceiptLoader } from '@/components/receipts/ReceiptLoader';
import { EditScreen } from '@/components/review/EditScreen';
import type { MissingValue } from '@/lib/deadlines/types';

export default function EditRoute() {
  const { missingValue } = useLocalSearchParams<{ missingValue?: MissingValue }>();
  return (
    <ReceiptLoader>{(receipt) => <EditScreen receipt={receipt} missingValue={missingValue} />}</ReceiptLoader>
  );
}
