/** The environment variables that are compiled into the phone bundle; see docs/phone.md. */
module.exports = {
  BUILD_VARIABLE_NAMES: ['API_BASE_URL', 'APPLE_SERVICES_ID', 'APPLE_REDIRECT_URI'],
};
