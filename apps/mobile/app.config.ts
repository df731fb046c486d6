// Expo compiles only this file. tsx lets it import other TypeScript, and with that the catalogue of texts.
import 'tsx/cjs';
import { describeApp } from './config/app';
import { readSettings } from './config/settings';

export default describeApp(readSettings(process.env));
