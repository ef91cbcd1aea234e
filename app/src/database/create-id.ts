import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

/** Hermes has no global `crypto`, which nanoid's default generator needs. */
export const createId: () => string = customRandom(urlAlphabet, ID_LENGTH, getRandomBytes);
