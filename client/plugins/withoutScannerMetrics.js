const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android, expo-camera reads barcodes with ML Kit, which has no setting to stop its usage metrics.
 * They are uploaded by Google's Data Transport library, which drops every event when this service is absent.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== DISCOVERY_SERVICE);
    application.service = [...otherServices, { $: { 'android:name': DISCOVERY_SERVICE, 'tools:node': 'remove' } }];
    return modConfig;
  });
};
