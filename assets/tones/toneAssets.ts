import type { Priority } from '../../domain/schemas/fields';
import priority1 from './priority1.wav';
import priority2 from './priority2.wav';
import priority3 from './priority3.wav';

export const TONE_ASSETS: Record<Priority, number> = { 1: priority1, 2: priority2, 3: priority3 };
