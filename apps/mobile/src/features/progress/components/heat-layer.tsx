import type { HeatMap } from '@shooting/domain/progress/heat-map';
import { AlphaType, ColorType, Image, Skia } from '@shopify/react-native-skia';
import { getPixelsPerMm, type Viewport } from '@/features/analysis';
import { toHeatPixels } from '@/features/progress/heat-colors.utils';

/** The cubic filter that rounds the cells off without ringing. */
const B_SPLINE = { B: 1, C: 0 };

/** The cells as one small picture stretched over the face, whatever the number of shots. */
export function HeatLayer({
  heat,
  viewport
}: {
  heat: HeatMap;
  viewport: Viewport;
}) {
  const side = heat.side * heat.cellMm * getPixelsPerMm(viewport);
  const corner = (viewport.size - side) / 2;
  const image = Skia.Image.MakeImage(
    {
      width: heat.side,
      height: heat.side,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul
    },
    Skia.Data.fromBytes(toHeatPixels(heat.density)),
    4 * heat.side
  );

  return (
    <Image
      image={image}
      x={corner}
      y={corner}
      width={side}
      height={side}
      fit="fill"
      sampling={B_SPLINE}
    />
  );
}
