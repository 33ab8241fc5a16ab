import type { PropsWithChildren } from "react";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/src/components/ui/Text";
import { FormScroll } from "@/src/platform/keyboard";

const LOGO = { width: 64, height: 64, borderRadius: 16 };

/** The frame of the screens that stand before the tabs. */
export function Entrance({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <FormScroll>
        <View className="w-full max-w-md gap-4 self-center px-6 pb-6 pt-16">
          <Image
            aria-hidden
            source={require("@/public/icon-192.png")}
            style={LOGO}
          />
          <View className="mb-3 mt-2 gap-2">
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            <Text tone="secondary" className="text-md">
              {hint}
            </Text>
          </View>
          {children}
        </View>
      </FormScroll>
    </View>
  );
}
