import { useTranslation } from "react-i18next";
import { Linking, Text as Span } from "react-native";
import { splitText } from "@/core/announcements/text";
import { Text } from "@/src/components/ui/Text";
import { cn } from "@/src/lib/cn";
import { showToast } from "@/store/feedback";

const LOOKS = {
  prose: { className: "text-lg leading-6" },
  label: { variant: "label" },
  preview: { tone: "secondary" },
} as const;

// iOS does not slant a font that has no italic face.
const ITALIC = "italic ios:font-[System]";

/** More than the widest card shows in its few lines. */
const PREVIEW_LENGTH = 700;

interface PostTextProps {
  text: string;
  /** A preview is inside a card that is tapped as a whole, so its links are not. */
  variant?: keyof typeof LOOKS;
  lines?: number;
}

/** People's own text, in which only links, `*bold*` and `_italic_` mean anything. */
export function PostText({ text, variant = "prose", lines }: PostTextProps) {
  const { t } = useTranslation();
  const preview = variant === "preview";
  const parts = splitText(preview ? text.slice(0, PREVIEW_LENGTH) : text);
  const open = (href: string) =>
    Linking.openURL(href).catch(() =>
      showToast({ tone: "danger", message: t("announcements.linkFailed") }),
    );
  return (
    <Text selectable={!preview} numberOfLines={lines} {...LOOKS[variant]}>
      {parts.map(({ text: words, href, bold, italic }, index) => {
        const link = !preview && href;
        if (!link && !bold && !italic) return words;
        return (
          <Span
            key={index}
            className={cn(
              bold && "font-bold",
              italic && ITALIC,
              link && "text-success underline",
            )}
            {...(link && { role: "link", onPress: () => open(link) })}
          >
            {words}
          </Span>
        );
      })}
    </Text>
  );
}
