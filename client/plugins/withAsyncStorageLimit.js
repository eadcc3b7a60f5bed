const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Android limits AsyncStorage to 6 MB by default, which a few cats fill within years.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY);
    modConfig.modResults = [...otherItems, { type: 'property', key: PROPERTY_KEY, value: '200' }];
    return modConfig;
  });
};
