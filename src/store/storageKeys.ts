/** Present in AsyncStorage while a user is signed in on this installation. */
export const HAS_SIGNED_IN_KEY = 'hasSignedIn';
