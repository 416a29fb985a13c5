import { useEffect, useEffectEvent, useRef } from 'react';

import type { ViewfinderProps } from '@platform/media';

const [WIDTH, HEIGHT] = [900, 1200];

/** Wooded ridges, different each time. */
function drawView(pen: CanvasRenderingContext2D): void {
  const sky = pen.createLinearGradient(0, 0, 0, HEIGHT / 2);
  sky.addColorStop(0, `hsl(${200 + Math.random() * 20} 55% 66%)`);
  sky.addColorStop(1, `hsl(${20 + Math.random() * 40} 70% 88%)`);
  pen.fillStyle = sky;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  for (let ridge = 0; ridge < 5; ridge++) {
    const phase = Math.random() * 7;
    const tree = 8 + ridge * 14;
    pen.fillStyle = `hsl(${200 - ridge * 18} ${22 + ridge * 4}% ${64 - ridge * 11}%)`;
    pen.beginPath();
    pen.moveTo(0, HEIGHT);
    for (let x = 0; x < WIDTH + tree; x += tree) {
      const y = 430 + ridge * 160 + 70 * Math.sin(phase + x / 190);
      pen.lineTo(x, y);
      pen.lineTo(x + tree / 2, y - tree * (1 + Math.random()));
    }
    pen.lineTo(WIDTH + tree, HEIGHT);
    pen.fill();
  }
}

/** Stands in for the camera. */
export function DrawnViewfinder({ torch, onReady }: ViewfinderProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const ready = useEffectEvent(onReady);
  useEffect(() => {
    const pen = canvas.current?.getContext('2d', { willReadFrequently: true });
    if (!pen) return;
    drawView(pen);
    ready(async () => {
      const uri = pen.canvas.toDataURL('image/jpeg');
      drawView(pen);
      return { uri };
    });
  }, []);
  const filter = torch ? 'brightness(1.2)' : undefined;
  return (
    <canvas
      ref={canvas}
      width={WIDTH}
      height={HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', filter }}
    />
  );
}
