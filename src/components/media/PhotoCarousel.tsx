import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { cn } from "@/src/lib/cn";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

/** Photos to swipe through, which open full screen. 16:10 unless `className` says otherwise. */
export function PhotoCarousel({
  urls,
  className,
}: {
  urls: readonly string[];
  className?: string;
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const [viewed, setViewed] = useState<number | null>(null);
  const total = urls.length;
  if (total === 0) return null;
  const current = Math.min(page, total - 1);

  return (
    <View
      className={cn(
        "aspect-[16/10] overflow-hidden rounded-lg bg-input",
        className,
      )}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers reports no size on the web.
        if (layout.width)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPage(
            Math.max(
              0,
              Math.round(nativeEvent.contentOffset.x / (size.width || 1)),
            ),
          )
        }
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            role="button"
            aria-label={t("media.numbered", { number: index + 1, total })}
            className="active:opacity-80"
            onPress={() => setViewed(index)}
          >
            {/* Only the neighbours load, to spare mobile data. */}
            <Photo
              url={Math.abs(index - current) <= 1 ? url : null}
              style={size}
            />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-2.5 right-2.5 rounded-full bg-canvas px-2.5 py-1"
        >
          <Text figure variant="smallLabel">
            {current + 1}/{total}
          </Text>
        </View>
      )}
      <PhotoViewer urls={urls} index={viewed} onClose={() => setViewed(null)} />
    </View>
  );
}
