import { useEffect, useState } from 'preact/hooks';
import { encode } from 'uqr';
import { afterPaint } from '../../afterPaint';

const QUIET_ZONE = 4;
/** Roughly: each square gets a whole number of pixels, so that all are the same size. */
const WIDTH = 220;

function draw(text: string) {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { text, size, path: squares.join('') };
}

export function QrCode({ text, label }: { text: string; label: string }) {
  const [drawn, setDrawn] = useState<ReturnType<typeof draw>>();
  // After the paint, so that neither the gifts nor a keystroke wait for it.
  useEffect(() => afterPaint(() => setDrawn(draw(text))), [text]);
  return (
    <div className="qr">
      {drawn?.text === text && (
        <svg
          role="img"
          width={drawn.size * Math.round(WIDTH / drawn.size)}
          aria-label={label}
          viewBox={`0 0 ${drawn.size} ${drawn.size}`}
        >
          <rect width={drawn.size} height={drawn.size} />
          <path d={drawn.path} />
        </svg>
      )}
    </div>
  );
}
