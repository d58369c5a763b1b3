import { createGreenhouse } from './createGreenhouse';

export const greenhouseCallables = { createGreenhouse };
