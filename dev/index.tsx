import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { createDevServices } from './create-dev-services';
import { parseDevOptions } from './dev-options';
import { seedScenario } from './scenarios/seed-scenario';

const isBrowser = Platform.OS === 'web';
const query = isBrowser ? window.location.search : process.env.EXPO_PUBLIC_DEV_OPTIONS;
const options = parseDevOptions(query ?? '');

if (options.scenario) seedScenario(options.scenario);
registerApp(createDevServices(options, { isBrowser }));
