import clue from './clue.png';
import comment from './comment.png';
import found from './found.png';
import gap1 from './gap1.png';
import gap2 from './gap2.png';
import gap3 from './gap3.png';
import pin from './pin.png';
import sighting from './sighting.png';

/** Bundled pictures, numerals included, so that they need no network. `tools/map-icons` draws them. */
export const ICONS = {clue, comment, found, gap1, gap2, gap3, pin, sighting};
