import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Elevator Tech',
  slug: 'elevator-maintenance-technician',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { name: 'Elevator Maintenance Technician', output: 'single' },
};

export default config;
