import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_PHOTOS } from "@/core/fields";
import { usePhotoPicker } from "@/src/hooks/media/usePhotoPicker";
import { photoPicker } from "@/src/platform/photoPicker";
import { Field, type FieldProps } from "../ui/Field";
import { useField, type Bound } from "../ui/Form";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";

const SOURCE_ICONS = { camera: Camera, library: ImagePlus };

interface PhotoFieldProps extends FieldProps {
  urls: readonly string[];
  onChange: (urls: string[]) => void;
  max?: number;
}

export function PhotoField({
  urls,
  onChange,
  max = MAX_PHOTOS,
  ...field
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState<number | null>(null);
  const pick = usePhotoPicker(urls, onChange, max);
  const without = (url: string) => urls.filter((other) => other !== url);
  const total = urls.length;
  const sources = total < max || max === 1 ? photoPicker.sources : [];
  const onlySource = t(total < max ? "media.addPhoto" : "media.replace");

  return (
    <Field {...field}>
      <View
        role="group"
        aria-label={field.label}
        className="flex-row flex-wrap gap-2.5"
      >
        {urls.map((url, index) => (
          <View key={url}>
            <Touchable
              role="button"
              aria-label={t("media.numbered", { number: index + 1, total })}
              className="active:opacity-70"
              onPress={() => setViewed(index)}
            >
              <Photo
                url={url}
                thumb
                className="h-24 w-24 rounded-md border border-divider"
              />
            </Touchable>
            <Touchable
              role="button"
              aria-label={t("media.remove", { number: index + 1 })}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
              onPress={() => onChange(without(url))}
            >
              <View className="rounded-full bg-print/70 p-1">
                <Icon icon={X} size={16} color="paper" />
              </View>
            </Touchable>
          </View>
        ))}
        {sources.map((source) => (
          <Touchable
            key={source}
            role="button"
            className="min-h-24 w-24 items-center justify-center gap-1.5 rounded-md border border-dashed border-line bg-input p-1 active:opacity-70"
            onPress={() => pick(source)}
          >
            <Icon icon={SOURCE_ICONS[source]} size={22} color="secondary" />
            <Text variant="smallLabel" tone="secondary" className="text-center">
              {sources.length > 1 ? t(`media.${source}`) : onlySource}
            </Text>
          </Touchable>
        ))}
      </View>
      <PhotoViewer
        urls={urls}
        index={viewed}
        onClose={() => setViewed(null)}
        onMakeFirst={(url) => onChange([url, ...without(url)])}
      />
    </Field>
  );
}

/** Holds a list of URLs. */
export function FormPhotos<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<PhotoFieldProps, "urls" | "onChange">) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <PhotoField
      urls={value ?? []}
      onChange={onChange}
      error={error}
      {...props}
    />
  );
}

/** Holds one URL, or null. */
export function FormPhoto<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & FieldProps) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <PhotoField
      max={1}
      urls={value ? [value] : []}
      onChange={([url]) => onChange(url ?? null)}
      error={error}
      {...props}
    />
  );
}
