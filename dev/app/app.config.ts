import 'tsx/cjs';

import { createBaseConfig } from '@ferngate/frontend/base.config';
import type { ExpoConfig } from 'expo/config';

const ASSET_DIRECTORY = '../../frontend/assets';

export default {
  ...createBaseConfig(ASSET_DIRECTORY),
  slug: 'ferngate-dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', lang: 'en-GB', favicon: `${ASSET_DIRECTORY}/favicon.png` },
} satisfies ExpoConfig;
