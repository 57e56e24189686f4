import { BUILD_FACE_GAME } from './buildFace';
import { CHOOSE_SOCIAL_RESPONSE_GAME } from './chooseSocialResponse';

export const EMOTIONS_GAMES = [BUILD_FACE_GAME, CHOOSE_SOCIAL_RESPONSE_GAME];
