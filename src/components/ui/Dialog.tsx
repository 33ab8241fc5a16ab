import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { DialogLayer } from "@/src/platform/DialogLayer";
import { useFeedback } from "@/store/feedback";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Text } from "./Text";
import { TapGuard } from "./Touchable";

/** Draws the question that `confirm` asked. */
export function Dialog() {
  const { t } = useTranslation();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    destructive,
    answer,
  } = question;
  return (
    <DialogLayer label={title} onDismiss={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-print/70 p-6">
        <View className="max-h-full w-full max-w-sm gap-3 rounded-xl border border-line bg-card p-5">
          <IconTile
            icon={destructive ? TriangleAlert : CircleQuestionMark}
            tone={destructive ? "danger" : "success"}
            className="h-14 w-14 self-center rounded-full"
          />
          <ScrollView className="grow-0" contentContainerClassName="gap-1.5">
            <Text
              role="heading"
              aria-level={2}
              variant="subheading"
              className="text-center"
            >
              {title}
            </Text>
            {message ? (
              <Text tone="secondary" className="text-center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View className="mt-2 flex-row gap-2.5">
            <Button
              className="flex-1 px-2"
              variant="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
            <Button
              className="flex-1 px-2"
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
      <TapGuard />
    </DialogLayer>
  );
}
