import frontendConfig from '@ferngate/frontend/tailwind.config';
import type { Config } from 'tailwindcss';

export default {
  ...frontendConfig,
  content: [
    ...frontendConfig.content.map((pattern) => `../../frontend/${pattern}`),
    '*.tsx',
    'map/**/*.tsx',
  ],
} satisfies Config;
