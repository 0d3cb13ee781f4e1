import { Image } from 'expo-image';

import meetingImage from '../../../assets/images/meeting.svg';

const ASPECT_RATIO = 358 / 124;

/** Two people swap items in the sun, between a café and passers-by. Drawn for the gradient. */
export function MeetingIllustration() {
  return (
    <Image source={meetingImage} accessibilityLabel="" style={{ aspectRatio: ASPECT_RATIO }} />
  );
}
