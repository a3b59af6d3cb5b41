// Draws src/frontend/map/icons/*.png. Run it after changing the map's palette:
//   npx tsx tools/map-icons/main.ts
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {ICON_SCALE} from '../../src/frontend/map/icons/scale';
import {CLUE_GLYPHS, MAP_COLORS} from '../../src/frontend/map/palette';

const require = createRequire(import.meta.url);
const ICON_SET = '@react-native-vector-icons/material-design-icons';
const CODE_POINTS: Record<string, number> = require(
  `${ICON_SET}/glyphmaps/MaterialDesignIcons.json`,
);
const FONTS = {
  'Material Design Icons': require.resolve(
    `${ICON_SET}/fonts/MaterialDesignIcons.ttf`,
  ),
  'Rubik Medium':
    require.resolve('@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf'),
};
const {clue, gap, halo, ink, zone} = MAP_COLORS;

type Mark = {
  text: string;
  font: keyof typeof FONTS;
  size: number;
  color: string;
};

// Square, like the blank that @rnmapbox/maps shows on Android while an icon loads.
async function draw(
  name: string,
  size: number,
  shapes: string,
  mark?: Mark,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
    width="${size * ICON_SCALE}" height="${size * ICON_SCALE}">${shapes}</svg>`;
  const marks = mark ? [{input: await render(mark)}] : [];
  await sharp(Buffer.from(svg))
    .composite(marks)
    .toFile(`src/frontend/map/icons/${name}.png`);
}

function render({text, font, size, color}: Mark): Promise<Buffer> {
  return sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `${font} ${size * ICON_SCALE}`,
      fontfile: FONTS[font],
      rgba: true,
    },
  })
    .png()
    .toBuffer();
}

function disc(radius: number, fill: string, stroke: string): string {
  return `<circle cx="50%" cy="50%" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="2"/>`;
}

await draw(
  'pin',
  40,
  `<path transform="translate(5)" d="M15 38.5C11 31 2 23.5 2 14.5a13 13 0 0 1 26 0C28 23.5 19 31 15 38.5Z"
     fill="${zone}" stroke="${halo}" stroke-width="2" stroke-linejoin="round"/>
   <circle cx="20" cy="14.5" r="4.5" fill="${halo}"/>`,
);
for (const number of ['1', '2', '3']) {
  await draw(`gap${number}`, 28, disc(12.5, gap, ink), {
    text: number,
    font: 'Rubik Medium',
    size: 17,
    color: ink,
  });
}
for (const [kind, glyph] of Object.entries(CLUE_GLYPHS)) {
  await draw(kind, 28, disc(12.5, clue, halo), {
    text: String.fromCodePoint(CODE_POINTS[glyph]!),
    font: 'Material Design Icons',
    size: 17,
    color: halo,
  });
}
