import UserRound from "lucide-react-native/icons/user-round";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { usePhoto } from "@/src/hooks/media/usePhoto";
import { cn } from "@/src/lib/cn";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Picture } from "./Photo";

interface AvatarProps {
  url?: string | null;
  name: string;
  size?: number;
  /** A community's logo is square; a person is round. */
  square?: boolean;
  className?: string;
}

function initialsOf(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return letters.slice(0, 2).join("").toUpperCase();
}

/** Shows its children until the picture is on the device. */
function Thumbnail({ url, children }: PropsWithChildren<{ url: string }>) {
  const { uri } = usePhoto(url, "thumb");
  return uri ? <Picture uri={uri} /> : children;
}

/** The picture, or else the name's initials. The name itself is expected beside it. */
export function Avatar({
  url,
  name,
  size = 44,
  square,
  className,
}: AvatarProps) {
  const initials = initialsOf(name);
  const fallback = initials ? (
    <Text
      variant="strong"
      tone="secondary"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {initials}
    </Text>
  ) : (
    <Icon icon={UserRound} size={size / 2} color="secondary" />
  );
  return (
    <View
      aria-hidden
      className={cn(
        "items-center justify-center overflow-hidden border border-divider bg-pressed",
        className,
      )}
      style={{
        width: size,
        height: size,
        borderRadius: size * (square ? 0.27 : 0.5),
      }}
    >
      {url ? <Thumbnail url={url}>{fallback}</Thumbnail> : fallback}
    </View>
  );
}
