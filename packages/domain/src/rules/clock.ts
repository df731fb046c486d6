import { limits } from '../model/limits';

export const clockIsWrong = (skewS: number): boolean => Math.abs(skewS) > limits.clockSkewS;
