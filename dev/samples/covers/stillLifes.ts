import { fish, ground, sky, skyline } from './motifs';
import {
  type Covers,
  disc,
  faded,
  placed,
  rect,
  repeated,
  scattered,
  shape,
  stroke,
} from './shapes';

const raindrop = shape('M0-26C8-10 14-2 14 6a14 14 0 0 1-28 0C-14-2-8-10 0-26', '#FFFFFF');

const umbrella =
  stroke('M0-236V210a38 38 0 0 1-76 0', '#1B2947', 14) +
  shape(`M-240 0a240 210 0 0 1 480 0${'q-80-56-160 0'.repeat(3)}`, '#1F56C9') +
  shape('M0-210Q90-130 80 0q-80-56-160 0Q-90-130 0-210', '#4C86F0');

export const STILL_LIFES: Covers = {
  'rain-window': [
    sky('#7E9BAE', '#D5E2E4'),
    faded(0.45, skyline(640, '#5E7C92', '#FFF0B8')),
    faded(0.7, scattered(46, 740, raindrop)),
    stroke('M14 14H786V786H14Z', '#F6F2E8', 44),
    placed({ x: 410, y: 400, turn: 16 }, umbrella),
  ],
  goldfish: [
    ground(0, '#12213B'),
    skyline(520, '#1D3558', '#4F7FAE'),
    ground(660, '#E8452F'),
    shape('M260 190A280 280 0 0 0 290 690H510A280 280 0 0 0 540 190Z', '#D8F5F2'),
    shape(
      'M171 310A260 260 0 0 0 294 672H506A260 260 0 0 0 629 310q-114 36-229 0t-229 0',
      '#63CFD4',
    ),
    rect(230, 160, 340, 40, '#F2FFFD', 20),
    placed({ x: 380, y: 490, scale: 1.15, turn: 14 }, fish('#E8452F', '#FF8A5C')),
    repeated(3, bubble =>
      disc(250 + (bubble % 2) * 22, 410 - bubble * 38, 8 + bubble * 3, '#F2FFFD'),
    ),
  ],
  'low-battery': [
    ground(0, '#FFCF3F'),
    disc(400, 420, 320, '#FFE07D'),
    stroke('M400 200V120', '#26304A', 12),
    disc(400, 108, 24, '#F0483E'),
    rect(190, 280, 420, 90, '#26304A', 24),
    rect(356, 440, 88, 70, '#26304A'),
    stroke('M230 570Q130 620 140 810M570 570Q670 620 660 810', '#26304A', 44),
    rect(220, 190, 360, 270, '#F7F7F2', 70),
    rect(256, 232, 288, 180, '#26304A', 46),
    stroke('M304 312q26 26 52 0M444 312q26 26 52 0M382 364q18 14 36 0', '#6FF0D8', 12),
    rect(210, 496, 380, 380, '#F7F7F2', 70),
    rect(290, 580, 204, 112, '#26304A', 20),
    rect(490, 614, 24, 44, '#26304A', 8),
    rect(306, 596, 30, 80, '#F0483E', 8),
  ],
  'cold-coffee': [
    ground(0, '#B9573A'),
    faded(
      0.12,
      repeated(5, band => rect(band * 160 + 40, 0, 80, 800, '#FFFFFF')),
    ),
    faded(
      0.12,
      repeated(5, band => rect(0, band * 160 + 40, 800, 80, '#FFFFFF')),
    ),
    faded(0.25, disc(418, 422, 280, '#3A1D14')),
    disc(400, 400, 280, '#F3E6D0'),
    disc(410, 412, 196, '#DCC9AA'),
    placed({ x: 400, y: 400, turn: 35 }, rect(160, -30, 104, 60, '#FFFDF7', 28)),
    disc(400, 400, 186, '#FFFDF7'),
    disc(400, 400, 156, '#4A2A1B'),
    stroke(
      'M400 400a18 18 0 0 1 36 0a42 42 0 0 1-84 0a66 66 0 0 1 132 0a90 90 0 0 1-150 66',
      '#E5C79C',
      14,
    ),
  ],
};
