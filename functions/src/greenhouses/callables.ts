import { createGreenhouse } from './createGreenhouse';
import { deleteGreenhouse } from './deleteGreenhouse';
import { updateGreenhouse } from './updateGreenhouse';

export const greenhouseCallables = { createGreenhouse, deleteGreenhouse, updateGreenhouse };
