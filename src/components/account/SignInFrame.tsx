import type { PropsWithChildren } from "react";
import { Image, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/src/components/ui/Text";
import { FormScroll } from "@/src/platform/keyboard";
import { serverUrl } from "@/src/services/api/client";

const LOGO = { width: 64, height: 64, borderRadius: 16 };

interface SignInFrameProps extends PropsWithChildren {
  title: string;
  hint: string;
  /** Beside the logo. */
  caption?: string;
  /** A path on the server, in place of Garasi's logo. */
  logoUrl?: string | null;
}

/** public/index.html copies this layout, so that nothing moves when the app takes over. */
export function SignInFrame({
  title,
  hint,
  caption,
  logoUrl,
  children,
}: SignInFrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <FormScroll>
        <View className="w-full max-w-[448px] gap-4 self-center px-6 pb-6 pt-16">
          <View className="flex-row items-center gap-4">
            <Image
              aria-hidden
              source={
                logoUrl
                  ? { uri: serverUrl() + logoUrl }
                  : require("@/public/icon-192.png")
              }
              style={LOGO}
            />
            {caption ? (
              <Text variant="strong" numberOfLines={3} className="flex-1">
                {caption}
              </Text>
            ) : null}
          </View>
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
