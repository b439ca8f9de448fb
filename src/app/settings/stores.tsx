export { MyStoresScreen as default } from '@/components/settings/MyStoresScreen';
