import { burst, cat, cloud, envelope, ground, pine, sky, skyline, stars } from './motifs';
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

const carriage =
  rect(0, 0, 216, 92, '#F4EBD9', 16) +
  rect(0, 62, 216, 12, '#D9503C') +
  repeated(4, pane => rect(18 + pane * 48, 18, 36, 32, '#FFB938', 6));

export const NIGHT_SCENES: Covers = {
  'night-train': [
    sky('#101C4A', '#4A69B4'),
    stars(400),
    disc(590, 190, 92, '#FFE9AE'),
    shape('M0 600L170 520L330 640L560 560L800 660V800H0Z', '#2E4489'),
    faded(0.35, shape('M630 462L800 410V510Z', '#FFE9AE')),
    repeated(3, car => placed({ x: car * 224 - 24, y: 410 }, carriage)),
    shape(`M0 506H800V800${'h-24V650a76 76 0 0 0-152 0V800h-24'.repeat(4)}Z`, '#0C1436'),
  ],
  fireworks: [
    sky('#1A0F33', '#64205A'),
    placed({ x: 330, y: 290, scale: 1.15 }, burst('#FFC53D', '#FFF1C9')),
    placed({ x: 668, y: 150, scale: 0.52 }, burst('#FF6F91', '#FFD3DD')),
    placed({ x: 650, y: 470, scale: 0.42 }, burst('#5FE0D0', '#E0FFFA')),
    skyline(730, '#140A26', '#FFB454'),
  ],
  'moon-post': [
    sky('#0B3440', '#1D6B6D'),
    stars(700),
    disc(450, 320, 230, '#F8DD8B'),
    faded(
      0.55,
      disc(520, 200, 44, '#E5B95A'),
      disc(590, 350, 28, '#E5B95A'),
      disc(350, 210, 22, '#E5B95A'),
    ),
    placed({ x: 640, y: 700, scale: 2.4 }, cloud('#3C8C88')),
    placed({ x: 160, y: 750, scale: 2.6 }, cloud('#62ABA0')),
    placed({ x: 480, y: 330, scale: 0.55, turn: -24 }, envelope()),
    placed({ x: 370, y: 420, scale: 0.85, turn: 12 }, envelope()),
    placed({ x: 220, y: 560, scale: 1.4, turn: -14 }, envelope()),
  ],
  'snow-stop': [
    sky('#55699A', '#C3CFE6'),
    shape('M0 580Q240 480 800 600V800H0Z', '#DFE7F5'),
    placed({ x: 110, y: 570, scale: 1.3 }, pine('#34496F')),
    placed({ x: 260, y: 560, scale: 0.85 }, pine('#4A608A')),
    shape('M0 700Q480 590 800 670V800H0Z', '#FFFFFF'),
    rect(532, 300, 16, 390, '#28324D'),
    rect(490, 670, 100, 36, '#28324D', 10),
    rect(485, 420, 110, 140, '#FFF8E8', 10),
    repeated(4, row => stroke(`M508 ${450 + row * 27}h64`, '#8E9AB8', 7)),
    disc(540, 290, 96, '#E2543E'),
    rect(494, 234, 92, 100, '#FFF8E8', 16),
    stroke('M514 330v12M566 330v12', '#FFF8E8', 18),
    rect(505, 250, 70, 42, '#E2543E', 6),
    repeated(2, lamp => disc(515 + lamp * 50, 313, 8, '#E2543E')),
    scattered(60, 660, disc(0, 0, 7, '#FFFFFF')),
  ],
  'roof-cats': [
    sky('#5B3FA0', '#F08FA0'),
    stars(300),
    disc(400, 400, 250, '#FFE9C2'),
    placed({ x: 370, y: 590, scale: 1.45 }, cat('#241A3D')),
    placed({ x: 150, y: 590, scale: 0.8 }, cat('#3D2C63')),
    placed({ x: 640, y: 590, scale: 0.95 }, cat('#3D2C63')),
    ground(586, '#241A3D'),
    repeated(4, row =>
      stroke(`M${(row % 2) * -50} ${624 + row * 46}${'q50 40 100 0'.repeat(9)}`, '#4A3878', 6),
    ),
  ],
};
