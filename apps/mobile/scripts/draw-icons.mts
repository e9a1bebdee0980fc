// Redraws the PNGs in assets/ and public/icons/ from the app's mark and palette.
import { mkdirSync, writeFileSync } from 'node:fs';
import loadCanvasKit from 'canvaskit-wasm';
import { APP_MARK } from '../src/theme/app-mark';
import { PALETTES } from '../src/theme/palette';

interface Picture {
  size: number;
  /** The mark's square as a share of the picture. */
  zoom: number;
  rings: string;
  hit?: string;
  ground?: string;
}

const { light, dark } = PALETTES;
const WHITE = '#FFFFFF';
const ICON = { zoom: 1, rings: dark.ink, ground: dark.page };
const WEB_ICON_SIZES = [180, 192, 512];

const PICTURES: Record<string, Picture> = {
  icon: { ...ICON, size: 1024 },
  // Android shows only the middle two thirds of an adaptive icon.
  'icon-foreground': { size: 1024, zoom: 2 / 3, rings: dark.ink },
  'notification-icon': { size: 96, zoom: 1.4, rings: WHITE, hit: WHITE },
  'splash-light': { size: 640, zoom: 1, rings: light.ink },
  'splash-dark': { size: 640, zoom: 1, rings: dark.ink }
};

const skia = await loadCanvasKit();

function draw({ size, zoom, rings, hit = dark.primary, ground }: Picture) {
  const surface = skia.MakeSurface(size, size);

  if (!surface) {
    throw new Error('CanvasKit could not make a surface.');
  }

  const canvas = surface.getCanvas();
  const paint = new skia.Paint();
  const scale = (size * zoom) / 100;

  canvas.clear(ground ? skia.parseColorString(ground) : skia.TRANSPARENT);
  canvas.translate(size / 2, size / 2);
  canvas.scale(scale, scale);
  canvas.translate(-50, -50);
  paint.setAntiAlias(true);
  paint.setColor(skia.parseColorString(hit));
  canvas.drawCircle(APP_MARK.hit.x, APP_MARK.hit.y, APP_MARK.hit.radius, paint);
  paint.setColor(skia.parseColorString(rings));
  paint.setStyle(skia.PaintStyle.Stroke);
  paint.setStrokeWidth(APP_MARK.ringWidth);
  APP_MARK.ringRadii.forEach(radius =>
    canvas.drawCircle(50, 50, radius, paint)
  );

  const png = surface.makeImageSnapshot().encodeToBytes();

  if (!png) {
    throw new Error('CanvasKit could not encode the picture.');
  }

  return png;
}

const assets = new URL('../assets/', import.meta.url);

mkdirSync(assets, { recursive: true });

for (const [name, picture] of Object.entries(PICTURES)) {
  writeFileSync(new URL(`${name}.png`, assets), draw(picture));
}

const webIcons = new URL('../public/icons/', import.meta.url);

mkdirSync(webIcons, { recursive: true });

for (const size of WEB_ICON_SIZES) {
  writeFileSync(new URL(`${size}.png`, webIcons), draw({ ...ICON, size }));
}
