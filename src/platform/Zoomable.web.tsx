import { useEffect, useRef, useState, type MouseEvent } from "react";
import type { ZoomableProps } from "./Zoomable";

const ZOOM = 3;
const SWIPE_PX = 60;

/** A click zooms in at that spot; the browser's own scrolling and pinching do the rest. */
export function Zoomable({ onStep, children }: ZoomableProps) {
  const [zoomed, setZoomed] = useState(false);
  const touchedAt = useRef<number>(undefined);

  useEffect(() => {
    function onKey({ key }: KeyboardEvent) {
      if (key === "ArrowRight") onStep(1);
      if (key === "ArrowLeft") onStep(-1);
    }
    window.addEventListener("keydown", onKey);
    return () => window.removeEventListener("keydown", onKey);
  }, [onStep]);

  function toggle({ currentTarget: frame, clientX, clientY }: MouseEvent) {
    const { left, top } = frame.getBoundingClientRect();
    setZoomed(!zoomed);
    requestAnimationFrame(() =>
      frame.scrollTo(
        (clientX - left) * (ZOOM - 1),
        (clientY - top) * (ZOOM - 1),
      ),
    );
  }

  const side = `${zoomed ? ZOOM * 100 : 100}%`;
  return (
    <div
      onClick={toggle}
      onTouchStart={({ touches }) => {
        const still = !zoomed && window.visualViewport?.scale === 1;
        touchedAt.current =
          still && touches.length === 1 ? touches[0]?.clientX : undefined;
      }}
      onTouchEnd={({ changedTouches }) => {
        const end = changedTouches[0]?.clientX ?? 0;
        const moved = (touchedAt.current ?? end) - end;
        if (Math.abs(moved) > SWIPE_PX) onStep(Math.sign(moved));
      }}
      style={{
        flex: "1 1 0",
        position: "relative",
        overflow: "auto",
        overscrollBehavior: "contain",
        cursor: zoomed ? "zoom-out" : "zoom-in",
      }}
    >
      <div
        style={{
          position: "absolute",
          display: "flex",
          width: side,
          height: side,
        }}
      >
        {children}
      </div>
    </div>
  );
}
