import { useId, useLayoutEffect } from "react";
import {
  Pressable,
  View,
  type PressableProps,
  type ViewProps,
} from "react-native";
import { create } from "zustand";
import { cn } from "@/src/lib/cn";

/** Longer than a double tap, and shorter than it takes to read what has appeared. */
export const SECOND_TAP_MS = 500;
/** How far a finger strays between two taps. */
const REACH = 28;

interface Tap {
  controlId: string;
  x: number;
  y: number;
}

const useGuardedTap = create<Tap | null>(() => null);
let lastTap: Tap | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function guard(tap: Tap): void {
  clearTimeout(timer);
  timer = setTimeout(() => useGuardedTap.setState(null, true), SECOND_TAP_MS);
  useGuardedTap.setState(tap, true);
}

function isGuarded(x: number, y: number): boolean {
  const tap = useGuardedTap.getState();
  return !!tap && Math.abs(x - tap.x) < REACH && Math.abs(y - tap.y) < REACH;
}

export const TapBlocker = ({ className, style }: ViewProps) => (
  <View
    aria-hidden
    collapsable={false}
    className={cn("web:select-none", className)}
    style={style}
  />
);

/** An invisible patch under the finger, which takes a second tap in place of whatever is there now. */
export function TapGuard() {
  const tap = useGuardedTap();
  if (!tap) return null;
  return (
    <TapBlocker
      className="absolute web:fixed"
      style={{
        left: tap.x - REACH,
        top: tap.y - REACH,
        width: 2 * REACH,
        height: 2 * REACH,
      }}
    />
  );
}

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
  /** For a control that people tap several times in a row, such as a stepper. */
  repeatable?: boolean;
}

/** A `Pressable` whose second tap does nothing, neither on it nor on what has taken its place. */
export function Touchable({ onPress, repeatable, ...props }: TouchableProps) {
  const controlId = useId();
  const busy = props["aria-busy"];
  // On a slow connection things move when the answer comes, long after the tap.
  useLayoutEffect(
    () => () => {
      if (lastTap?.controlId === controlId) guard(lastTap);
    },
    [controlId, busy],
  );
  return (
    <Pressable
      {...props}
      onPress={(event) => {
        // A key or a screen reader gives no position.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        // A busy phone can deliver the second tap before it has drawn the patch.
        if (x && y && isGuarded(x, y)) return;
        lastTap = x && y && !repeatable ? { controlId, x, y } : undefined;
        if (lastTap) guard(lastTap);
        onPress();
      }}
    />
  );
}
