import { useState, type PropsWithChildren } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ResumableZoom } from "react-native-zoom-toolkit";

export type ZoomableProps = PropsWithChildren<{
  /** A swipe towards the next (1) or the previous (-1) thing. */
  onStep: (by: number) => void;
}>;

const FILL = { flex: 1, overflow: "hidden" } as const;

/** Fills its parent. Pinch or tap twice to zoom. */
export function Zoomable({ onStep, children }: ZoomableProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    // A modal lies outside the app's own root of gestures.
    <GestureHandlerRootView
      style={FILL}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom
        maxScale={5}
        onSwipe={(direction) => {
          if (direction === "left") onStep(1);
          if (direction === "right") onStep(-1);
        }}
      >
        <View style={size}>{children}</View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
