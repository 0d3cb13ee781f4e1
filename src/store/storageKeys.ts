/** Present in AsyncStorage once a user has signed in on this installation. */
export const HAS_SIGNED_IN_KEY = 'hasSignedIn';
