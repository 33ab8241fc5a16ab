import { View } from "react-native";
import { Text } from "@/src/components/ui/Text";

/** Black on white in both themes, as on the vehicle. */
export const Plate = ({ plate }: { plate: string }) => (
  <View className="max-w-full self-start rounded-[5px] border border-muted bg-paper px-1.5 py-px">
    <Text variant="smallLabel" className="font-bold tracking-wider text-print">
      {plate}
    </Text>
  </View>
);
