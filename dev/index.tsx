import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './services/createBrowserServices';
import { parseSwitches } from './switches';

registerApp(createBrowserServices(parseSwitches(window.location.search)));
