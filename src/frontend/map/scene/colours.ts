export const GROUND_COLOUR = '#BDA6F0';
export const OWN_TRAIL_COLOUR = '#000000';
export const OUTLINE_COLOUR = '#FFFFFF';
export const MARKER_COLOURS = {active: '#1FA83D', idle: '#808088'} as const;

/** None is green or grey, which are the markers', and all stand out on walked ground. */
export const TRAIL_COLOURS = [
  '#D81B60',
  '#0277BD',
  '#E65100',
  '#6A1B9A',
  '#B07800',
  '#283593',
  '#C62828',
  '#0089B0',
  '#7B3F1D',
  '#C01BC9',
  '#2957FF',
  '#880E4F',
] as const;

/** By the slot of a person's first participation, so it is the same for every viewer. */
export function trailColour(firstSlot: number): string {
  return TRAIL_COLOURS[firstSlot % TRAIL_COLOURS.length]!;
}
