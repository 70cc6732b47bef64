import type { WidgetIconName } from '../../widgetSnapshot';

/** Stroked paths on a 24 × 24 grid. A widget takes SVG source, not the app's icon components. */
const ICON_PATHS: Record<WidgetIconName, string> = {
  add: 'M5 12h14M12 5v14',
  speak: 'M9 5a3 3 0 0 1 6 0v7a3 3 0 0 1 -6 0zM5 11v1a7 7 0 0 0 14 0v-1M12 19v3',
  income: 'M17 7L7 17M7 7v10h10',
  inbox: 'M3 13l3 -8h12l3 8v6H3zM3 13h5l2 3h4l2 -3h5',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  refresh: 'M20 13a8 8 0 1 1 -2.3 -6.7L20 9M20 4v5h-5',
  target: 'M3 12a9 9 0 0 0 18 0a9 9 0 0 0 -18 0M8 12a4 4 0 0 0 8 0a4 4 0 0 0 -8 0',
};

export function buildIconSvg(icon: WidgetIconName, color: string): string {
  const stroke = `stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  const path = `<path d="${ICON_PATHS[icon]}" fill="none" ${stroke}/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`;
}
