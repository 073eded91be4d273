import frontendConfig from '@ferngate/frontend/tailwind.config';
import path from 'node:path';
import type { Config } from 'tailwindcss';

export default {
  ...frontendConfig,
  content: [
    ...frontendConfig.content,
    path.join(__dirname, '*.tsx'),
    path.join(__dirname, 'map/**/*.tsx'),
  ],
} satisfies Config;
