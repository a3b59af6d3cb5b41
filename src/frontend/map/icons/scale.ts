/** Pixels of an icon for each point on the screen. */
export const ICON_SCALE = 3;
