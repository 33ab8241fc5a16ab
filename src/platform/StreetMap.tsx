import Constants from "expo-constants";
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
} from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import type { Segments } from "@/core/trips/geometry";
import { useColors, useScheme } from "@/src/theme/useColors";

export interface StreetMapProps {
  segments: Segments;
}

const FIT = {
  edgePadding: { top: 48, right: 32, bottom: 32, left: 32 },
  animated: false,
};

function NativeMap({ segments }: StreetMapProps) {
  const colors = useColors();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  // Android's map throws when it is fitted before it has a size.
  const [sized, setSized] = useState(false);
  const lines = useMemo(
    () =>
      segments.map((line) =>
        line.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
      ),
    [segments],
  );
  const [start, end] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  useEffect(() => {
    if (ready && sized) map.current?.fitToCoordinates(lines.flat(), FIT);
  }, [ready, sized, lines]);
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={useScheme()}
      toolbarEnabled={false}
      // It sits in a page that scrolls.
      scrollEnabled={false}
      onLayout={() => setSized(true)}
      onMapReady={() => setReady(true)}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      ))}
      {start && <Marker coordinate={start} pinColor={colors.accent} />}
      {end && <Marker coordinate={end} pinColor={colors.danger} />}
    </MapView>
  );
}

/** Null where there is none: Android's map crashes without a key. */
export const StreetMap: ComponentType<StreetMapProps> | null =
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey
    ? NativeMap
    : null;
