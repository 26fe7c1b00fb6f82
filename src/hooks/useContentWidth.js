import { useWindowDimensions } from 'react-native';
import { SPACE, WIDEST } from '../constants/tokens.js';

/** The width inside a card. It is worked out, since measuring it would cost a frame. */
export const useContentWidth = () =>
  Math.min(useWindowDimensions().width, WIDEST) - 2 * (SPACE.l + SPACE.m + 1);
