export { TransferScreen as default } from '@/components/settings/TransferScreen';
