import { getWorkingSize, type Picture } from '@shooting/scan/picture';
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage
} from '@shopify/react-native-skia';

const RGBA = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

function scaledPixels(image: SkImage): Picture | null {
  const { width, height } = getWorkingSize(image.width(), image.height());
  const surface = Skia.Surface.Make(width, height);

  if (!surface) {
    return null;
  }

  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      Skia.XYWHRect(0, 0, width, height),
      FilterMode.Linear,
      MipmapMode.Linear
    );
    const snapshot = surface.makeImageSnapshot();
    const pixels = snapshot.readPixels(0, 0, { width, height, ...RGBA });
    snapshot.dispose();

    return (
      pixels && {
        width,
        height,
        data: new Uint8Array(
          pixels.buffer,
          pixels.byteOffset,
          pixels.byteLength
        )
      }
    );
  } finally {
    surface.dispose();
  }
}

/** Upright and no larger than the scan needs. Null if it is not a picture. */
export function decodePhoto(base64: string): Picture | null {
  const encoded = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(encoded);

  try {
    return image && scaledPixels(image);
  } finally {
    image?.dispose();
    encoded.dispose();
  }
}

/** The caller disposes of the image. */
export function toSkiaImage({ width, height, data }: Picture): SkImage | null {
  return Skia.Image.MakeImage(
    { width, height, ...RGBA },
    Skia.Data.fromBytes(data),
    width * 4
  );
}
