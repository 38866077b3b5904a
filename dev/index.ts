// First, because isomorphic-git reads these globals.
import '../src/data/platform/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import type { DevEnvironment } from './devEnvironment';

// Each of these modules throws when it loads on the other's platform, so neither can be a static import.
/* eslint-disable @typescript-eslint/no-require-imports */
const environment: DevEnvironment =
  Platform.OS === 'web'
    ? require('./browser/createBrowserEnvironment').createBrowserEnvironment()
    : require('./phone/createPhoneEnvironment').createPhoneEnvironment();

registerRootComponent(() => createElement(DevApp, { environment }));
