import { ReturnsDeskScreen } from '@/components/detail/ReturnsDeskScreen';
import { ReceiptLoader } from '@/components/receipts/ReceiptLoader';

export default function PhotosRoute() {
  return <ReceiptLoader>{(receipt) => <ReturnsDeskScreen receipt={receipt} />}</ReceiptLoader>;
}
