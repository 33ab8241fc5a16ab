import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { splitLinks } from "@/core/announcements/text";
import { Text } from "@/src/components/ui/Text";
import { showToast } from "@/store/feedback";

const LOOKS = {
  prose: { className: "text-lg leading-6" },
  label: { variant: "label" },
} as const;
const UNDERLINED = { textDecorationLine: "underline" } as const;

/** People's own text, in which only links mean anything. */
export function LinkedText({
  text,
  variant = "prose",
}: {
  text: string;
  variant?: keyof typeof LOOKS;
}) {
  const { t } = useTranslation();
  const parts = useMemo(() => splitLinks(text), [text]);
  const open = (href: string) =>
    Linking.openURL(href).catch(() =>
      showToast({ tone: "danger", message: t("announcements.linkFailed") }),
    );
  return (
    <Text selectable {...LOOKS[variant]}>
      {parts.map(({ text: words, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            tone="success"
            style={UNDERLINED}
            {...LOOKS[variant]}
            onPress={() => open(href)}
          >
            {words}
          </Text>
        ) : (
          words
        ),
      )}
    </Text>
  );
}
