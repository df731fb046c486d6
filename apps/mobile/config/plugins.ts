import {
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Changes to the generated native projects that no library offers a setting for.

/** Notifications are local, yet expo-notifications always asks for the push entitlement. */
export const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });

const launch = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
const excludeDocuments = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** Keeps customers' photos out of iCloud. iOS takes this only as a flag that native code sets on the folder. */
export const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!launch.test(contents))
      throw new Error('The app delegate has no launch method to turn backups off in');
    delegate.modResults.contents = contents
      .replace(excludeDocuments, '')
      .replace(launch, `$&${excludeDocuments}`);
    return delegate;
  });

/** Checked as a native project is generated, because the browser build reads the same config and needs no address. */
export const withGatewayRequired: ConfigPlugin = (config) => {
  function check<Mod>(mod: Mod): Mod {
    if (!config.extra?.gatewayUrl)
      throw new Error("Set GATEWAY_URL to the gateway's address to build for phones");
    return mod;
  }
  return withInfoPlist(withAndroidManifest(config, check), check);
};
