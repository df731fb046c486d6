import Constants from 'expo-constants';
import * as z from 'zod';

const schema = z.object({ gatewayUrl: z.string(), mapsOn: z.array(z.string()) });

/** What app.config.ts passes on from the build's environment. */
export const readBuildSettings = (): z.infer<typeof schema> => schema.parse(Constants.expoConfig?.extra);
