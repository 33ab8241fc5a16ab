import { ScrollView, View } from "react-native";
import { cn } from "@/src/lib/cn";
import type { SheetPanelProps } from "./SheetPanel";

export function SheetPanel({ tall, children }: SheetPanelProps) {
  return (
    <View
      className={cn(
        "mt-auto max-h-[92%] w-full max-w-column self-center rounded-t-xl border border-b-0 border-divider bg-card",
        tall && "h-[92%]",
      )}
    >
      <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />
      {tall ? children : <ScrollView>{children}</ScrollView>}
    </View>
  );
}
