import type { DOMAttributes, PointerEvent } from 'react';
import { useEffect, useRef, useState } from 'react';

import type { MapCamera } from '../../../src/platform/map/map';
import type { Point } from './projection';
import { panCamera } from './projection';

const MIN_ZOOM = 10;
const MAX_ZOOM = 19;
const DRAG_THRESHOLD_PX = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

const PAN_BY_KEY: Record<string, Point> = {
  ArrowLeft: { x: 40, y: 0 },
  ArrowRight: { x: -40, y: 0 },
  ArrowUp: { x: 0, y: 40 },
  ArrowDown: { x: 0, y: -40 },
};
const ZOOM_BY_KEY: Record<string, number> = { '+': 1, '=': 1, '-': -1 };

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Moves a camera by drag, pinch, wheel, double click and keyboard, starting from `target`. */
export function useMapGestures(target: MapCamera): {
  camera: MapCamera;
  handlers: DOMAttributes<HTMLDivElement>;
} {
  const [camera, setCamera] = useState(target);
  const pointers = useRef(new Map<number, Point>()).current;

  useEffect(() => setCamera(target), [target]);

  function panBy(delta: Point): void {
    setCamera(current => panCamera(current, delta));
  }

  function zoomBy(levels: number): void {
    setCamera(({ center, zoom }) => ({
      center,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + levels)),
    }));
  }

  function handlePointerMove(event: PointerEvent<HTMLDivElement>): void {
    const { pointerId, currentTarget } = event;
    const previous = pointers.get(pointerId);
    const current = { x: event.clientX, y: event.clientY };
    const isDragging = currentTarget.hasPointerCapture(pointerId);
    if (!previous || (!isDragging && getDistance(previous, current) < DRAG_THRESHOLD_PX)) {
      return;
    }
    // Capturing the pointer also keeps the end of a drag from clicking the zone beneath it.
    currentTarget.setPointerCapture(pointerId);
    pointers.set(pointerId, current);
    const otherPointer = [...pointers].find(([id]) => id !== pointerId)?.[1];
    if (otherPointer) {
      zoomBy(Math.log2(getDistance(current, otherPointer) / getDistance(previous, otherPointer)));
    } else {
      panBy({ x: current.x - previous.x, y: current.y - previous.y });
    }
  }

  return {
    camera,
    handlers: {
      onPointerDown: event => pointers.set(event.pointerId, { x: event.clientX, y: event.clientY }),
      onPointerMove: handlePointerMove,
      onPointerUp: event => pointers.delete(event.pointerId),
      onPointerLeave: event => pointers.delete(event.pointerId),
      onWheel: event => zoomBy(-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
      onDoubleClick: () => zoomBy(1),
      onKeyDown: ({ key }) => {
        const [delta, levels] = [PAN_BY_KEY[key], ZOOM_BY_KEY[key]];
        if (delta) {
          panBy(delta);
        } else if (levels) {
          zoomBy(levels);
        }
      },
    },
  };
}
