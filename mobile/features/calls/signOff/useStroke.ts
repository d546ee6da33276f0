import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { MAX_POINTS } from '@/services/signature/drawing';

/** A resting finger trembles by less than this, and must not count as a signature. */
const MIN_MOVE = 1.5;

/** Follows one finger. `stroke` is x0, y0, x1, y1… so far, and `onStroke` gets it when the finger lifts. */
export function useStroke(onStroke: (points: number[]) => void): { gesture: PanGesture; stroke: number[] } {
  // Several moves can arrive between two renders.
  const points = useRef<number[]>([]);
  const [stroke, setStroke] = useState<number[]>([]);

  function show(next: number[]): void {
    points.current = next;
    setStroke(next);
  }

  function begin({ x, y }: { x: number; y: number }): void {
    Keyboard.dismiss();
    show([x, y]);
  }

  function move({ x, y }: { x: number; y: number }): void {
    const [lastX = x, lastY = y] = points.current.slice(-2);
    const hasMoved = Math.hypot(x - lastX, y - lastY) >= MIN_MOVE;
    if (hasMoved && points.current.length < 2 * MAX_POINTS) show([...points.current, x, y]);
  }

  function end(): void {
    if (points.current.length > 0) onStroke(points.current);
    show([]);
  }

  const pan = Gesture.Pan().withTestId('signature').runOnJS(true).minDistance(0).maxPointers(1);
  return { gesture: pan.onBegin(begin).onStart(move).onUpdate(move).onFinalize(end), stroke };
}
