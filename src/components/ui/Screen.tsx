import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Settings from "lucide-react-native/icons/settings";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/src/lib/navigation";
import { AboveKeyboard, FormScroll } from "@/src/platform/keyboard";
import { IconButton } from "./Button";
import { Text } from "./Text";

export const COLUMN = "w-full max-w-column self-center";
const WIDE = "w-full max-w-[1400px] self-center";

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab has a large title and Settings, in place of the back button. */
  tab?: boolean;
  /** At the header's right, such as an icon button. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard, such as a save button. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls its children, `form` also follows the keyboard, `fill` leaves both to a `List`. */
  layout?: "scroll" | "form" | "fill";
  /** The header and a `fill` body use a laptop's width, for a table. */
  wide?: boolean;
}

function Header({ title, subtitle, tab, actions, wide }: ScreenProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`${wide ? WIDE : COLUMN} min-h-16 flex-row items-center gap-2 px-4 py-2`}
    >
      {!tab && (
        <IconButton
          repeatable
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={goBack}
          className="mr-1"
        />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={1}
          variant={tab ? "heading" : "subheading"}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {tab && (
        <IconButton
          icon={Settings}
          label={t("common.settings")}
          onPress={() => router.push("/settings")}
        />
      )}
    </View>
  );
}

export function Screen({
  children,
  footer,
  layout = "scroll",
  ...header
}: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const Scroll = layout === "form" ? FormScroll : ScrollView;
  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      // The tab bar keeps clear of the home bar by itself.
      style={{
        paddingTop: top,
        paddingBottom: header.tab ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <Header {...header} />
      {layout === "fill" ? (
        <View className={`${header.wide ? WIDE : COLUMN} flex-1`}>
          {children}
        </View>
      ) : (
        <Scroll
          keyboardShouldPersistTaps="handled"
          // A page with only text could not be scrolled by keyboard otherwise.
          tabIndex={layout === "scroll" ? 0 : undefined}
        >
          <View className={`${COLUMN} gap-4 px-4 pb-6 pt-2`}>{children}</View>
        </Scroll>
      )}
      {footer ? (
        <AboveKeyboard>
          <View className="border-t border-divider bg-canvas">
            <View className={`${COLUMN} gap-2 px-4 py-3`}>{footer}</View>
          </View>
        </AboveKeyboard>
      ) : null}
    </View>
  );
}
