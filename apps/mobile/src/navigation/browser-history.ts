import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/**
 * Makes a browser's Back and Forward move between screens. The address never changes, so the history of a shared
 * computer names no task. Frames share their page's history, and would undo each other's steps.
 */
export const browserHistory: LinkingOptions<Routes> | undefined =
  Platform.OS === 'web' && window.parent === window
    ? {
        prefixes: [],
        getPathFromState: () => location.pathname + location.search,
        getStateFromPath: () => undefined,
      }
    : undefined;
