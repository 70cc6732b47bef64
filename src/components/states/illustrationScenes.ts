/** `surface` is a bordered card, `backing` the card behind it, `line` a placeholder and `accent` the tint. */
export type ShapeRole = 'backing' | 'surface' | 'line' | 'accent';
type RoundedRectangle = readonly [role: ShapeRole, x: number, y: number, width: number, height: number];

export const ILLUSTRATION_WIDTH = 168;
export const ILLUSTRATION_HEIGHT = 160;

/** Every scene leaves the square from (14, 67) to (52, 105) free for the icon. */
export const ILLUSTRATION_SCENES = {
  list: [
    ['backing', 20, 35, 128, 44],
    ['surface', 2, 57, 164, 58],
    ['line', 62, 75, 80, 8],
    ['line', 62, 90, 50, 8],
  ],
  chart: [
    ['surface', 2, 40, 164, 88],
    ['line', 66, 92, 14, 22],
    ['line', 89, 76, 14, 38],
    ['line', 112, 84, 14, 30],
    ['accent', 135, 56, 14, 58],
  ],
  card: [
    ['backing', 18, 26, 132, 60],
    ['surface', 2, 40, 164, 94],
    ['accent', 126, 54, 26, 8],
    ['line', 62, 81, 64, 11],
    ['line', 16, 114, 26, 7],
    ['line', 48, 114, 26, 7],
    ['line', 80, 114, 26, 7],
  ],
  message: [
    ['backing', 50, 22, 104, 28],
    ['line', 62, 32, 60, 8],
    ['surface', 2, 57, 150, 58],
    ['line', 62, 75, 74, 8],
    ['line', 62, 90, 28, 8],
    ['accent', 96, 90, 30, 8],
    ['backing', 74, 122, 64, 22],
  ],
  progress: [
    ['backing', 20, 94, 128, 40],
    ['surface', 2, 54, 164, 64],
    ['line', 62, 73, 48, 8],
    ['line', 62, 90, 90, 9],
    ['accent', 62, 90, 56, 9],
  ],
  calendar: [
    ['surface', 2, 38, 164, 92],
    ['accent', 40, 29, 8, 20],
    ['accent', 120, 29, 8, 20],
    ['line', 64, 67, 16, 16],
    ['line', 88, 67, 16, 16],
    ['line', 112, 67, 16, 16],
    ['line', 136, 67, 16, 16],
    ['line', 64, 91, 16, 16],
    ['line', 88, 91, 16, 16],
    ['accent', 112, 91, 16, 16],
    ['line', 136, 91, 16, 16],
  ],
} satisfies Record<string, RoundedRectangle[]>;
