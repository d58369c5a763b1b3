import { exportReadings } from './exportReadings';

export const readingCallables = { exportReadings };
