/** Everything that ties a phone build to its owner's accounts. None of it is secret. See docs/app.md. */
export const config = {
  serverUrl: 'https://api.outfit.example',
  revenueCatKeys: { ios: 'appl_REPLACE_ME', android: 'goog_REPLACE_ME' },
  /** Android signs in through Apple's web flow. iOS needs only its bundle id. */
  appleServicesId: 'com.outfitshoppingfinder.signin',
  appleReturnUrl: 'https://api.outfit.example/auth/apple/return',
};
