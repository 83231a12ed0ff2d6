import chevronDark from '@assets/map/chevron_dark.png';
import chevronLight from '@assets/map/chevron_light.png';
import digit0 from '@assets/map/digit_0.png';
import digit1 from '@assets/map/digit_1.png';
import digit2 from '@assets/map/digit_2.png';
import digit3 from '@assets/map/digit_3.png';
import digit4 from '@assets/map/digit_4.png';
import digit5 from '@assets/map/digit_5.png';
import digit6 from '@assets/map/digit_6.png';
import digit7 from '@assets/map/digit_7.png';
import digit8 from '@assets/map/digit_8.png';
import digit9 from '@assets/map/digit_9.png';
import finish from '@assets/map/finish.png';
import hatch from '@assets/map/hatch.png';
import headingCone from '@assets/map/heading_cone.png';
import start from '@assets/map/start.png';

/** The images that layers refer to by name. dev/assets/mapImages.ts draws them. */
export const MAP_IMAGES = {
  chevronDark,
  chevronLight,
  digit0,
  digit1,
  digit2,
  digit3,
  digit4,
  digit5,
  digit6,
  digit7,
  digit8,
  digit9,
  finish,
  hatch,
  headingCone,
  start,
};
