import { Canvas, Path, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Drawing } from '../sync/device';
import { cropped, fittedTo, INK, PAPER, SIGNATURE_IMAGE, smoothPath } from './drawing';

const PEN_ON_SCREEN = 2.5;
const PEN_IN_IMAGE = 5;
const FILL = { flex: 1 };

/** Strokes on the screen, each layer an SVG path in the view's pixels. */
export function Ink({ layers }: { layers: string[] }): ReactElement {
  return (
    <Canvas style={FILL}>
      {layers.map(
        (path, index) =>
          path !== '' && (
            <Path
              key={index}
              path={path}
              color={INK}
              style="stroke"
              strokeWidth={PEN_ON_SCREEN}
              strokeCap="round"
              strokeJoin="round"
            />
          ),
      )}
    </Canvas>
  );
}

/** Black on opaque white. It draws in memory, not on the GPU, which an app in the background may not use. */
export function paintPng(drawing: Drawing): Uint8Array {
  const surface = Skia.Surface.Make(SIGNATURE_IMAGE.width, SIGNATURE_IMAGE.height);
  const path = Skia.Path.MakeFromSVGString(smoothPath(fittedTo(cropped(drawing), SIGNATURE_IMAGE).strokes));
  if (!surface || !path) throw new Error('Skia could not draw the signature.');
  const pen = Skia.Paint();
  pen.setAntiAlias(true);
  pen.setColor(Skia.Color(INK));
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeWidth(PEN_IN_IMAGE);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(PAPER));
  canvas.drawPath(path, pen);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  [image, pen, path, surface].forEach((object) => object.dispose());
  return png;
}
