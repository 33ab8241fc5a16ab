import { Image, type ImageProps } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View, type ViewProps } from "react-native";
import { usePhoto } from "@/src/hooks/media/usePhoto";
import { cn } from "@/src/lib/cn";
import { Icon } from "../ui/Icon";

interface PictureProps extends Pick<ImageProps, "onLoad"> {
  uri: string;
  /** Left out where the picture only decorates the text beside it. */
  label?: string;
  fit?: "cover" | "contain";
}

/** Fills its parent with a file of the device. */
export const Picture = ({
  uri,
  label = "",
  fit = "cover",
  onLoad,
}: PictureProps) => (
  <Image
    source={{ uri }}
    recyclingKey={uri}
    accessible={!!label}
    accessibilityLabel={label}
    contentFit={fit}
    onLoad={onLoad}
    // The files are the cache. A second one on disk would outlast sign-out.
    cachePolicy="memory"
    style={StyleSheet.absoluteFill}
  />
);

export interface PhotoProps
  extends Omit<PictureProps, "uri">, Pick<ViewProps, "className" | "style"> {
  url: string | null | undefined;
  /** For anything up to about 170 points wide. */
  thumb?: boolean;
  /** Shown while there is no picture. */
  icon?: LucideIcon;
}

/** Takes its size and corners from `className`. */
export function Photo({
  url,
  thumb,
  icon,
  className,
  style,
  ...picture
}: PhotoProps) {
  const { uri, failed } = usePhoto(url, thumb ? "thumb" : "full");
  return (
    <View
      className={cn(
        "items-center justify-center overflow-hidden bg-input",
        className,
      )}
      style={style}
    >
      {uri ? (
        <Picture uri={uri} {...picture} />
      ) : (
        <Icon
          icon={icon ?? (failed ? ImageOff : ImageIcon)}
          size={thumb ? 20 : 32}
          color="muted"
        />
      )}
    </View>
  );
}
