import { crc32 } from 'node:zlib';
import sharp from 'sharp';

const WIDTH = 900;
const HEIGHT = 1100;
const STAGE_Y = 760;

/** Returns a number from minimum to maximum. */
type Random = (minimum: number, maximum: number) => number;

function drawRepeatedly(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function drawLight(x: number, random: Random): string {
  const y = random(70, 110);
  const targetX = x + random(-420, 420);
  const spread = random(50, 130);
  return `<path d="M${x} ${y}L${targetX - spread} ${HEIGHT}h${2 * spread}z" fill="url(#beam)"/>
    <circle cx="${x}" cy="${y}" r="46" fill="url(#flare)"/>`;
}

function drawPerformer(x: number, random: Random): string {
  return `<g transform="translate(${x} ${STAGE_Y}) rotate(${random(-4, 4)}) scale(${random(0.9, 1.1)})">
    <circle cy="-196" r="16" stroke="none"/>
    <path d="M0 -158v52" stroke-width="44"/>
    <path d="M-11 -100L-24 0M11 -100L22 0" stroke-width="19"/>
    <path d="M18 -164l24 40 22 -22" stroke-width="11" fill="none"/>
    <ellipse cx="-14" cy="-106" rx="32" ry="20" transform="rotate(-25 -14 -106)"/>
    <path d="M-10 -108l100 -48M-58 0v-180l26 -12" stroke-width="5" fill="none"/>
  </g>`;
}

function drawSpectator(
  x: number,
  y: number,
  scale: number,
  random: Random,
): string {
  const reach = random(-30, 50);
  const raisedArm = `<path d="M38 60l${14 + reach / 2} -76 ${reach / 2} -70" stroke-width="19" fill="none"/>
    <ellipse cx="${52 + reach}" cy="-98" rx="13" ry="20"/>`;
  return `<g transform="translate(${x + random(-20, 20)} ${y + random(-20, 20)}) scale(${scale})">
    <ellipse rx="27" ry="33"/><rect x="-56" y="30" width="112" height="400" rx="42"/>
    ${random(0, 1) < 0.35 ? raisedArm : ''}
  </g>`;
}

/** Resolves a JPEG of a stage seen from the crowd. The same hue and seed give the same picture. */
export function drawConcertPhoto(hue: number, seed: number): Promise<Buffer> {
  let state = seed;
  const random: Random = (minimum, maximum) => {
    state = crc32(String(state));
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
  const getColor = (lightness: number, hueOffset = 0): string =>
    `hsl(${(hue + hueOffset) % 360}, 90%, ${lightness}%)`;
  const drawSilhouettes = (lightness: number, shapes: string): string =>
    `<g fill="${getColor(lightness)}" stroke="${getColor(lightness)}" stroke-linecap="round" stroke-linejoin="round">${shapes}</g>`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="haze" cy="0.52" r="0.75">
      <stop stop-color="${getColor(76, 20)}"/><stop offset="0.35" stop-color="${getColor(44)}"/>
      <stop offset="1" stop-color="${getColor(5, 340)}"/>
    </radialGradient>
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="${getColor(90, 30)}" stop-opacity="0.6"/>
      <stop offset="0.85" stop-color="${getColor(70, 30)}" stop-opacity="0"/>
    </linearGradient>
    <radialGradient id="flare">
      <stop offset="0.2" stop-color="white"/><stop offset="1" stop-color="${getColor(75)}" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#haze)"/>
    ${drawRepeatedly(8, index => drawLight(65 + index * 110, random))}
    ${drawSilhouettes(13, `<rect y="${STAGE_Y}" width="100%" height="100%"/>`)}
    ${drawSilhouettes(
      11,
      drawRepeatedly(3, index =>
        drawPerformer(220 + index * 230 + random(-40, 40), random),
      ),
    )}
    ${drawSilhouettes(
      7,
      drawRepeatedly(16, index => drawSpectator(index * 60, 770, 0.6, random)),
    )}
    ${drawSilhouettes(
      2,
      drawRepeatedly(8, index => drawSpectator(index * 130, 890, 1.35, random)),
    )}
  </svg>`;
  return sharp(Buffer.from(svg)).blur(1.4).jpeg({ quality: 85 }).toBuffer();
}
