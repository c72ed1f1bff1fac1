import { disc, placed, rect, repeated, scattered, shape, SIZE, stroke } from './shapes';

export const ground = (top: number, fill: string) => rect(0, top, SIZE, SIZE - top, fill);

export const sky = (top: string, bottom: string) =>
  `<linearGradient id="sky" x2="0" y2="0.8"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
  ground(0, 'url(#sky)');

export const stars = (depth: number) => scattered(44, depth, disc(0, 0, 3, '#FFF4D6'));

export const waves = (top: number, shift: number, fill: string) =>
  shape(`M${-shift} ${top}${'q80 56 160 0'.repeat(6)}V${SIZE}H0Z`, fill);

export const cloud = (fill: string) =>
  rect(-110, 0, 220, 48, fill, 24) + disc(-30, 0, 46, fill) + disc(36, 8, 34, fill);

export const gull = (colour: string) => stroke('M-34 0q20-20 34 4q14-24 34-4', colour, 7);

export const pine = (fill: string) =>
  shape('M0-200l48 84h-22l42 76h-56v40h-24v-40h-56l42-76h-22Z', fill);

export const skyline = (base: number, wall: string, light: string) =>
  repeated(9, block => {
    const top = base - ((block * 67) % 130);
    const windows = repeated(8, pane =>
      (pane * 5 + block) % 3 === 0
        ? rect(
            block * 90 + 18 + (pane % 2) * 32,
            top + 22 + Math.floor(pane / 2) * 38,
            16,
            20,
            light,
          )
        : '',
    );
    return rect(block * 90, top, 91, SIZE, wall) + windows;
  });

export const burst = (outer: string, inner: string) =>
  repeated(20, ray =>
    placed(
      { x: 0, y: 0, turn: ray * 18 },
      stroke('M0 108V176', outer, 9),
      disc(0, 204, 7, inner),
      stroke('M6 40L14 88', inner, 6),
    ),
  );

export const petal = (fill: string) =>
  shape('M0 0C-30-22-24-52-8-60l8 10l8-10C24-52 30-22 0 0', fill);

export const blossom = (fill: string) =>
  repeated(5, index => placed({ x: 0, y: 0, turn: index * 72 }, petal(fill))) +
  disc(0, 0, 10, '#D9486E');

export const envelope = () =>
  rect(-80, -52, 160, 104, '#FFFDF5', 8) +
  stroke('M-72-44L0 12L72-44', '#CDBFA8', 5) +
  disc(0, 12, 14, '#E2543E');

export const fish = (body: string, fin: string) =>
  shape(
    'M40 0C90-84 150-78 162-56C130-30 128-10 112 0C130 14 136 34 156 60C120 80 80 60 40 0M-30-40Q10-96 40-24',
    fin,
  ) +
  shape('M-96 0C-70-66 30-62 62 0C30 62-70 66-96 0', body) +
  disc(-58, -10, 11, '#FFFFFF') +
  disc(-60, -10, 6, '#23202B');

export const cat = (fur: string) =>
  shape(
    'M-62 0C-76-60-50-104-34-122C-52-140-50-164-46-206L-16-182H16L46-206C50-164 52-140 34-122C50-104 76-60 62 0Z',
    fur,
  ) +
  stroke('M50-10C116-6 84-80 116-92', fur, 18) +
  disc(-18, -152, 7, '#FFE27A') +
  disc(18, -152, 7, '#FFE27A');
