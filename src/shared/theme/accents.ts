import type { Priority } from '../../../domain/schemas/fields';
import type { ColorName } from './colors';

/** A solid fill and a tint, each with the colour of the text on it. */
interface Accent {
  solid: ColorName;
  onSolid: ColorName;
  tint: ColorName;
  text: ColorName;
}

export const accents = {
  primary: { solid: 'primary', onSolid: 'onPrimary', tint: 'primaryTint', text: 'primaryText' },
  neutral: { solid: 'text', onSolid: 'background', tint: 'surfaceMuted', text: 'textSecondary' },
  danger: {
    solid: 'priority1',
    onSolid: 'onPriority1',
    tint: 'priority1Tint',
    text: 'priority1Text',
  },
  warning: {
    solid: 'priority2',
    onSolid: 'onPriority2',
    tint: 'priority2Tint',
    text: 'priority2Text',
  },
  info: {
    solid: 'priority3',
    onSolid: 'onPriority3',
    tint: 'priority3Tint',
    text: 'priority3Text',
  },
} satisfies Record<string, Accent>;

export type AccentName = keyof typeof accents;

export const PRIORITY_ACCENTS: Record<Priority, AccentName> = {
  1: 'danger',
  2: 'warning',
  3: 'info',
};

export interface Fill {
  background: ColorName;
  foreground: ColorName;
  /** Visible only in high contrast. */
  outline: ColorName;
}

export function getFill(accentName: AccentName, isSolid = false): Fill {
  const { solid, onSolid, tint, text } = accents[accentName];
  return isSolid
    ? { background: solid, foreground: onSolid, outline: solid }
    : { background: tint, foreground: text, outline: text };
}
