import { DetailScreen } from '@/components/detail/DetailScreen';
import { ReceiptLoader } from '@/components/receipts/ReceiptLoader';

export default function DetailRoute() {
  return <ReceiptLoader>{(receipt) => <DetailScreen receipt={receipt} />}</ReceiptLoader>;
}
