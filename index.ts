import { createDeviceServices } from '@/lib/services/device/createDeviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
