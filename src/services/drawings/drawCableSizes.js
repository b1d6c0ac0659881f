import { createCenteredText } from './shapes';

const MAX_CORE_RADIUS = 16;
const INSULATION_WIDTH = 4;
const CENTER_Y = MAX_CORE_RADIUS + INSULATION_WIDTH;
const LABEL_Y = 2 * CENTER_Y + 17;
const CAPTION_Y = LABEL_Y + 16;

/**
 * Draws conductors side by side, with their areas to scale.
 *
 * @param {{ sizeMm2: number, label: string, caption: string, isSelected: boolean,
 *   isAcceptable: boolean }[]} cables An unacceptable one is crossed out.
 */
export function drawCableSizes(cables, { width, palette }) {
  const columnWidth = width / cables.length;
  const maxSizeMm2 = Math.max(...cables.map((cable) => cable.sizeMm2));
  const shapes = cables.flatMap(({ sizeMm2, label, caption, isSelected, isAcceptable }, index) => {
    const x = (index + 0.5) * columnWidth;
    const coreRadius = MAX_CORE_RADIUS * Math.sqrt(sizeMm2 / maxSizeMm2);
    const outerRadius = coreRadius + INSULATION_WIDTH;
    const circle = { type: 'circle', cx: x, cy: CENTER_Y };
    const slashOffset = outerRadius * 0.8;
    const slash = {
      type: 'line',
      x1: x - slashOffset,
      y1: CENTER_Y + slashOffset,
      x2: x + slashOffset,
      y2: CENTER_Y - slashOffset,
      stroke: palette.fail,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
    };
    const textColor = isSelected ? palette.text : palette.textSecondary;
    return [
      { ...circle, r: outerRadius, fill: isSelected ? palette.text : palette.track },
      {
        ...circle,
        r: coreRadius,
        fill: isSelected ? palette.primary : palette.textSecondary,
        fillOpacity: isSelected ? 1 : 0.45,
      },
      ...(isAcceptable ? [] : [slash]),
      createCenteredText(label, x, LABEL_Y, textColor, width, { fontSize: 14, isBold: true }),
      createCenteredText(caption, x, CAPTION_Y, isAcceptable ? textColor : palette.fail, width),
    ];
  });
  return { width, height: CAPTION_Y + 3, shapes };
}
