const { withEntitlementsPlist } = require('expo/config-plugins');

// Notifications here are local, but their plugin always asks for push.
// Plugins act last to first, so this one is listed before it.
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
