import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Poultry Market',
  slug: 'poultry-market',
  scheme: 'poultry-market',
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
