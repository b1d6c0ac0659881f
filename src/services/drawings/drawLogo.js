const LOGO_COLORS = { background: '#FFB81F', letter: '#111C2B', sun: '#FFFFFF' };

/**
 * Draws the Kilopeak mark, a "k" whose upper arm is a sun, in a square of the given width.
 * The shapes are, in order: background, stem, leg, sun.
 */
export function drawLogo({ width }) {
  const scale = (percent) => (percent * width) / 100;
  const { background, letter, sun } = LOGO_COLORS;
  const legPoints = [
    [35, 55],
    [46, 46],
    [77, 79],
    [58, 79],
  ];
  return {
    width,
    height: width,
    shapes: [
      { type: 'rect', x: 0, y: 0, width, height: width, rx: scale(27), fill: background },
      {
        type: 'rect',
        x: scale(26),
        y: scale(21),
        width: scale(15),
        height: scale(58),
        rx: scale(2),
        fill: letter,
      },
      {
        type: 'path',
        d: `M${legPoints.map((point) => point.map(scale)).join('L')}Z`,
        fill: letter,
      },
      { type: 'circle', cx: scale(63), cy: scale(36), r: scale(13), fill: sun },
    ],
  };
}
